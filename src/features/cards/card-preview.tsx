import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CardDetails, CardDetailsInput } from '@/shared/format/input-schemas';
import { stripSeparators } from '@/shared/format/parse-input';
import { GradientTile } from '@/shared/ui/gradient-tile';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';

import { TileArtwork } from './tile-artwork';

const GROUP_OFFSETS = [0, 4, 8, 12];
const DIGIT_OFFSETS = [0, 1, 2, 3];

interface CardPreviewProps {
  control: Control<CardDetailsInput, unknown, CardDetails>;
}

/** A drawn card whose dots fill as the number is typed. It never shows the digits. */
export function CardPreview({ control }: CardPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [cardNumber, expiry] = useWatch({ control, name: ['cardNumber', 'expiry'] });
  const digitCount = stripSeparators(cardNumber).length;

  return (
    <View aria-hidden className="items-center py-2">
      <GradientTile className="h-[150px] w-60 justify-between p-5">
        <TileArtwork isFrozen={false} />
        <View className="flex-row items-center justify-between">
          <View className="h-7 w-9 rounded-md border border-accent/50 bg-accent/20" />
          <View style={{ transform: [{ rotate: '90deg' }] }}>
            <Icon name="wifi" tone="accent" />
          </View>
        </View>
        <View className="gap-3">
          <View className="flex-row justify-between">
            {GROUP_OFFSETS.map((groupOffset) => (
              <View key={groupOffset} className="flex-row gap-1">
                {DIGIT_OFFSETS.map((digitOffset) => (
                  <View
                    key={digitOffset}
                    className={`h-[7px] w-[7px] rounded-full ${groupOffset + digitOffset < digitCount ? 'bg-accent' : 'bg-foreground/20'}`}
                  />
                ))}
              </View>
            ))}
          </View>
          <Text variant="overline" allowFontScaling={false} numberOfLines={1}>
            {expiry || t('card.expiryPlaceholder')}
          </Text>
        </View>
      </GradientTile>
    </View>
  );
}
