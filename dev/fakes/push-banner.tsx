import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useEffect } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FakePush } from './fake-push';
import { SystemButton } from './system-button';
import { useSystemColors } from './system-colors';

/** A banner without buttons disappears after this time. One with buttons waits for an answer. */
const BANNER_DURATION_MS = 8000;

/** Shows the newest delivered push. */
export function PushBanner({ push }: { push: FakePush }): ReactElement | null {
  const banner = useStore(push.banners, ({ pushes }) => pushes.at(-1));
  const colors = useSystemColors();
  const hasButtons = banner?.category === 'suspicious';

  useEffect(() => {
    if (banner === undefined || hasButtons) {
      return undefined;
    }
    const timeout = setTimeout(() => push.dismissPush(banner), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [banner, hasButtons, push]);

  if (banner === undefined) {
    return null;
  }
  return (
    <View testID="push-banner" style={[styles.banner, { backgroundColor: colors.surface }]}>
      <View style={styles.row}>
        <Pressable role="button" onPress={() => push.tapPush(banner)} style={styles.content}>
          <Image source={require('../../assets/icon.png')} style={styles.icon} />
          <View style={styles.text}>
            <Text style={[styles.title, { color: colors.text }]}>{banner.title}</Text>
            <Text style={[styles.body, { color: colors.text }]}>{banner.body}</Text>
          </View>
        </Pressable>
        <Pressable
          role="button"
          aria-label="Dismiss notification"
          onPress={() => push.dismissPush(banner)}
          style={styles.dismiss}
        >
          <Ionicons name="close" size={18} color={colors.muted} />
        </Pressable>
      </View>
      {hasButtons && push.labels && (
        <View style={styles.row}>
          <SystemButton
            label={push.labels.mineAction}
            onPress={() => push.tapPush(banner, 'mine')}
          />
          <SystemButton
            label={push.labels.notMineAction}
            onPress={() => push.tapPush(banner, 'notMine')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    left: 8,
    right: 8,
    borderRadius: 22,
    overflow: 'hidden',
    boxShadow: '0 8px 28px #00000059',
  },
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  icon: { width: 38, height: 38, borderRadius: 9 },
  text: { flex: 1, gap: 1 },
  title: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 14 },
  dismiss: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
});
