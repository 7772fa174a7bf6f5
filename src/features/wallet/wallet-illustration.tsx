import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Schemas } from '@/shared/api/api-client';
import { formatCardAccessibilityLabel, getCardName } from '@/shared/format/card-name';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { GradientTile, type TileTone } from '@/shared/ui/gradient-tile';
import { Icon } from '@/shared/ui/icon';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Text } from '@/shared/ui/text';
import { useAnimatedProgress } from '@/shared/ui/use-animated-progress';

const CARD_SIZE = { width: 216, height: 136 };
const RAISED_TILT_DEGREES = -6;
const INSERTED_OFFSET = 30;

const TILE_TONES: Record<Schemas['Card']['status'], TileTone> = {
  active: 'accent',
  frozen: 'frozen',
  closed: 'muted',
};

type WalletIllustrationProps = {
  card: Schemas['Card'];
  isInserted: boolean;
  /** The emblem on the wallet. Without an icon it is a spinner. */
  icon?: IconName;
  tone: Tone;
};

/** The card above a wallet's pocket. It slides in once the wallet holds it. */
export function WalletIllustration(props: WalletIllustrationProps): ReactElement {
  const { card, isInserted, icon, tone } = props;
  const { colors } = useTheme();
  const insertion = useAnimatedProgress(isInserted ? 1 : 0);
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: insertion.get() * INSERTED_OFFSET },
      { rotate: `${(1 - insertion.get()) * RAISED_TILT_DEGREES}deg` },
    ],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={formatCardAccessibilityLabel(card)}
      className="h-[216px] w-[252px] items-center self-center pt-3"
    >
      <View className="absolute inset-x-0 bottom-0 h-[132px] rounded-tile border border-border bg-input" />
      <Animated.View style={[CARD_SIZE, cardStyle]}>
        <GradientTile tone={TILE_TONES[card.status]} className="flex-1 flex-row gap-2 p-4">
          <View className="flex-1">
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1}>
              {getCardName(card)}
            </Text>
            <Text variant="footnote" tabular maxFontSizeMultiplier={1}>
              •••• {card.last4}
            </Text>
          </View>
          <View className="self-start" style={{ transform: [{ rotate: '90deg' }] }}>
            <Icon name="wifi" size={22} tone="muted" />
          </View>
        </GradientTile>
      </Animated.View>
      <View className="absolute inset-x-0 bottom-0 h-[104px] rounded-b-tile rounded-t-lg border border-border bg-card p-2">
        <View className="flex-1 items-center justify-center rounded-b-control rounded-t border border-dashed border-border">
          {icon ? (
            <IconCircle icon={icon} tone={tone} />
          ) : (
            <ActivityIndicator color={colors[tone]} />
          )}
        </View>
      </View>
    </View>
  );
}
