import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { WalletButtonProps } from '@/shared/platform/wallet';

/** Has the size and colors of the vendors' buttons, without their artwork. */
export function FakeWalletButton({ accessibilityLabel, onPress }: WalletButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Ionicons name="wallet" size={22} color="#FFFFFF" />
      <Text style={styles.label}>{accessibilityLabel}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: '#A6A6A6',
    backgroundColor: '#000000',
  },
  label: { flexShrink: 1, color: '#FFFFFF', fontSize: 17, fontWeight: '600' },
});
