import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/shared/api/api-client';
import { toStateDestination, useDestinationName } from '@/shared/destinations/destinations';
import { useFormatters } from '@/shared/format/use-formatters';
import { Badge } from '@/shared/ui/badge';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

export interface RegionPanelProps {
  homeStates: readonly string[];
  /** The card's travel notices. The active ones extend the region. */
  notices: readonly Schemas['TravelNotice'][];
  onAddNotice: () => void;
  disabled: boolean;
}

export function RegionPanel({
  homeStates,
  notices,
  onAddNotice,
  disabled,
}: RegionPanelProps): ReactElement {
  const { t } = useTranslation('controls');
  const { formatDate } = useFormatters();
  const getName = useDestinationName();
  const homeDestinations = homeStates.map(toStateDestination);

  // Where notices overlap, the last entry of a destination, which ends latest, stays in the map.
  const endDateByDestination = new Map(
    notices
      .filter(({ status }) => status === 'active')
      .sort((first, second) => first.endDate.localeCompare(second.endDate))
      .flatMap(({ destinations, endDate }) => destinations.map((code) => [code, endDate] as const))
      .filter(([code]) => !homeDestinations.includes(code)),
  );

  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap gap-2">
          {homeDestinations.map((code) => (
            <Badge key={code} icon="home" tone="accent" label={getName(code)} />
          ))}
          {[...endDateByDestination].map(([code, endDate]) => (
            <Badge
              key={code}
              icon="airplane"
              tone="foreground"
              label={t('location.tripUntil', { place: getName(code), date: formatDate(endDate) })}
            />
          ))}
        </View>
        <Text variant="footnote">{t('location.region')}</Text>
      </View>
      <ListRow
        title={t('location.addNotice')}
        leading={<IconCircle icon="airplane" size="sm" />}
        disabled={disabled}
        onPress={onAddNotice}
      />
    </RowGroup>
  );
}
