import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { WalletButtonProps } from '@/shared/platform/wallet';
import { radii } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { loadWalletModule } from './wallet-module';

/** The package's button takes no accessibility props, so the `Pressable` around it has them. */
export function WalletButton({ accessibilityLabel, onPress }: WalletButtonProps): ReactElement {
  const { scheme } = useTheme();
  const { AddToWalletButton } = loadWalletModule();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="active:opacity-80"
    >
      <View aria-hidden style={styles.artwork}>
        <AddToWalletButton
          buttonStyle={scheme === 'dark' ? 'blackOutline' : 'black'}
          borderRadius={radii.control}
          style={styles.button}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels a margin of the package that its `style` cannot override.
  artwork: { alignItems: 'center', marginVertical: -10, pointerEvents: 'none' },
  button: { width: '100%', height: 52 },
});
