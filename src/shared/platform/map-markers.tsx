import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fontFamilies, spacing, typeScale } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import type { ClusterPlacement } from './cluster-layout';
import type { PinMapProps } from './map';

/** A marker is centred in a box of fixed size, because Android draws it as a bitmap of that box. */
const MARKER_BOX_SIZE = 96;

function Halo({ diameter, color }: { diameter: number; color: string }): ReactElement {
  return (
    <View style={[styles.halo, { width: diameter, height: diameter, backgroundColor: color }]} />
  );
}

export function PinMarker({ tone = 'accent' }: Pick<PinMapProps, 'tone'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <Halo diameter={spacing.touchTarget} color={colors[tone]} />
      <View style={[styles.pin, { backgroundColor: colors[tone], borderColor: colors.thumb }]} />
    </View>
  );
}

export function ClusterMarker({ placement }: { placement: ClusterPlacement }): ReactElement {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.accent, borderColor: colors.card };
  return (
    <View style={styles.box}>
      <Halo diameter={placement.haloDiameter} color={colors.accent} />
      {placement.hasLabel ? (
        <View style={[styles.pill, fill]}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, { color: colors.onAccent }]}
          >
            {placement.cluster.label}
          </Text>
        </View>
      ) : (
        <View style={[styles.dot, fill]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: { position: 'absolute', borderRadius: MARKER_BOX_SIZE, opacity: 0.18 },
  pin: { width: 20, height: 20, borderRadius: 10, borderWidth: 3 },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1.5 },
  pill: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 12, borderWidth: 1.5 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: typeScale.xs.fontSize,
    lineHeight: typeScale.xs.lineHeight,
  },
});
