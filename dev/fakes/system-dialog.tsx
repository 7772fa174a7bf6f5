import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { SystemButton } from './system-button';
import { useSystemColors } from './system-colors';
import type { SystemDialogs } from './system-dialogs';

export function SystemDialog({ dialogs }: { dialogs: SystemDialogs }): ReactElement | null {
  const dialog = useStore(dialogs.store, ({ queue }) => queue[0]);
  const colors = useSystemColors();
  if (dialog === undefined) {
    return null;
  }

  // The last option of each dialog is the one that declines.
  const decline = dialog.options.at(-1)?.outcome;
  return (
    <Modal transparent statusBarTranslucent onRequestClose={decline}>
      <View style={styles.backdrop}>
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <View style={styles.header}>
            <Ionicons name={dialog.icon} size={40} color={colors.link} />
            <Text role="heading" style={[styles.title, { color: colors.text }]}>
              {dialog.title}
            </Text>
            <Text style={[styles.message, { color: colors.text }]}>{dialog.message}</Text>
            <Text style={[styles.note, { color: colors.muted }]}>
              Development stand-in. Choose what the phone answers.
            </Text>
          </View>
          {dialog.options.map(({ label, outcome }) => (
            <SystemButton key={label} label={label} onPress={outcome} />
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 12,
    paddingBottom: 32,
    backgroundColor: '#00000099',
  },
  sheet: { width: '100%', maxWidth: 400, borderRadius: 24, overflow: 'hidden' },
  header: { alignItems: 'center', gap: 6, padding: 20 },
  title: { fontSize: 19, fontWeight: '600' },
  message: { fontSize: 15, textAlign: 'center' },
  note: { fontSize: 12, textAlign: 'center' },
});
