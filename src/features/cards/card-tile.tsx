import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getMonth } from '@/shared/format/calendar-date';
import { formatCardAccessibilityLabel, getCardName } from '@/shared/format/card-name';
import { useFormatters } from '@/shared/format/use-formatters';
import { Badge } from '@/shared/ui/badge';
import { GradientTile } from '@/shared/ui/gradient-tile';
import { Money } from '@/shared/ui/money';
import { Skeleton } from '@/shared/ui/skeleton';
import { Switch } from '@/shared/ui/switch';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import type { Card } from './card-queries';
import { TileArtwork } from './tile-artwork';
import type { FreezeControl } from './use-freeze-control';

const STATUS_STYLES = {
  active: { icon: 'checkmark-circle', tone: 'accent' },
  frozen: { icon: 'snow', tone: 'frozen' },
  closed: { icon: 'close-circle', tone: 'muted' },
} as const;

const NETWORK_NAMES: Record<Card['network'], string> = { visa: 'Visa', mastercard: 'Mastercard' };

interface CardTileProps {
  card: Card;
  /** When `card` was fetched. Its totals are for that month, also when read from the cache. */
  updatedAt: number;
  /** Adds the freeze switch to an open card. */
  freezeControl?: FreezeControl;
  onPress?: () => void;
}

/** A card's name, status and spend of the month. */
export function CardTile({ card, updatedAt, freezeControl, onPress }: CardTileProps): ReactElement {
  const { t } = useTranslation('cards');
  const { formatMoney, formatMonth, getLocalDate } = useFormatters();
  const isStacked = useStackedLayout();
  const { icon, tone } = STATUS_STYLES[card.status];
  const isOpen = card.status !== 'closed';
  const hasSwitch = isOpen && freezeControl !== undefined;

  const status = t(`status.${card.status}`);
  const spendLabel = t('tile.spentIn', { month: formatMonth(getMonth(getLocalDate(updatedAt))) });
  const pendingText =
    card.monthPendingCents > 0
      ? t('tile.pending', { amount: formatMoney(card.monthPendingCents) })
      : t('tile.nothingPending');
  const accessibilityLabel = [
    formatCardAccessibilityLabel(card),
    status,
    `${spendLabel} ${formatMoney(card.monthSpendCents)}`,
    pendingText,
  ].join('. ');

  const content = (
    <>
      <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
        <View className={isStacked ? '' : 'flex-1'}>
          <Text variant="title">{getCardName(card)}</Text>
          <Text variant="footnote" tabular>
            {`${NETWORK_NAMES[card.network]} •••• ${card.last4}`}
          </Text>
        </View>
        <Badge outlined label={status} icon={icon} tone={tone} />
      </View>
      <View className="gap-0.5">
        <Text variant="overline">{spendLabel}</Text>
        <Money variant="display" cents={card.monthSpendCents} />
        <Text variant="footnote" className={hasSwitch && !isStacked ? 'mr-28 pt-1' : 'pt-1'}>
          {pendingText}
        </Text>
      </View>
    </>
  );

  return (
    <GradientTile tone={tone}>
      {isOpen ? <TileArtwork isFrozen={card.status === 'frozen'} /> : null}
      {onPress ? (
        <Pressable
          role="button"
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          className="gap-5 p-5 active:opacity-70"
        >
          {content}
        </Pressable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} className="gap-5 p-5">
          {content}
        </View>
      )}
      {hasSwitch ? (
        // A sibling of the tile's button: screen readers cannot reach a control nested in another.
        <View className={isStacked ? 'px-5 pb-3' : 'absolute bottom-2 right-4'}>
          <Switch
            {...freezeControl.switchProps}
            tone="frozen"
            accessibilityLabel={t('freeze.switchLabel', {
              name: formatCardAccessibilityLabel(card),
            })}
          >
            <Text variant="label" weight="medium" className={isStacked ? 'flex-1' : ''}>
              {t(freezeControl.isSaving ? 'freeze.saving' : 'freeze.short')}
            </Text>
          </Switch>
        </View>
      ) : null}
    </GradientTile>
  );
}

export function CardTileSkeleton(): ReactElement {
  return (
    <View className="h-[184px] justify-between rounded-tile border border-border bg-card p-5">
      <View className="flex-row justify-between">
        <View className="gap-2.5 pt-1">
          <Skeleton className="h-4 w-28 rounded-full" />
          <Skeleton className="h-2.5 w-20 rounded-full" />
        </View>
        <Skeleton className="h-[26px] w-20 rounded-full" />
      </View>
      <View className="gap-2.5">
        <Skeleton className="h-2.5 w-28 rounded-full" />
        <Skeleton className="h-7 w-36 rounded-lg" />
        <Skeleton className="h-2.5 w-24 rounded-full" />
      </View>
    </View>
  );
}
