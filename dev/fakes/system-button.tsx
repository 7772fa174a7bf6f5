import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { useSystemColors } from './system-colors';

type SystemButtonProps = { label: string; onPress(): void };

export function SystemButton({ label, onPress }: SystemButtonProps): ReactElement {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { borderColor: colors.line, backgroundColor: pressed ? colors.line : colors.surface },
      ]}
    >
      <Text style={[styles.label, { color: colors.link }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  label: { fontSize: 16, fontWeight: '500', textAlign: 'center' },
});
