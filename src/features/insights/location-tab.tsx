import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toStateDestination, useDestinationName } from '@/shared/destinations/destinations';
import { useFormatters } from '@/shared/format/use-formatters';
import { useAdapters } from '@/shared/platform/adapters';
import type { IconName } from '@/shared/theme/icon-name';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Skeleton } from '@/shared/ui/skeleton';
import { RowGroup, Surface } from '@/shared/ui/surface';

import { InsightRow } from './insight-row';
import { MonthBreakdown } from './month-breakdown';
import { RelatedFigures } from './related-figures';
import { SpendHeadline } from './spend-headline';
import { useDrillDown } from './use-drill-down';
import type { Insights, InsightsState } from './use-insights';

const MAP_HEIGHT = 200;

interface LocationLabel {
  title: string;
  /** The US state or the country of a city. */
  area?: string;
  icon: IconName;
}

/** A key is `online`, `unknown`, `City, REGION, COUNTRY` or `City, COUNTRY`. */
function useLocationLabel(): (locationKey: string) => LocationLabel {
  const { t } = useTranslation('insights');
  const getDestinationName = useDestinationName();
  return (locationKey) => {
    if (locationKey === 'online') return { title: t('location.online'), icon: 'globe' };
    if (locationKey === 'unknown') return { title: t('location.unknown'), icon: 'help' };
    const [title = locationKey, ...codes] = locationKey.split(', ');
    const country = codes.pop() ?? '';
    const region = codes.pop();
    const destination = country === 'US' && region ? toStateDestination(region) : country;
    return { title, area: getDestinationName(destination), icon: 'location' };
  };
}

interface LocationBreakdownProps {
  state: InsightsState;
  insights: Insights;
}

function SpendMap({ state, insights }: LocationBreakdownProps): ReactElement | null {
  const { t } = useTranslation('insights');
  const { formatMoney } = useFormatters();
  const { isAvailable, ClusterMap } = useAdapters().map;
  const getLocationLabel = useLocationLabel();
  const openTransactions = useDrillDown(state.cardId, state.monthDates);
  if (!isAvailable || insights.clusters.length === 0) return null;

  const clusters = insights.clusters.map(({ lat, lng, amountCents, locationKeys }) => {
    const [id = '', ...otherKeys] = locationKeys;
    const city = getLocationLabel(id).title;
    const title = otherKeys.length
      ? t('location.cluster', { city, count: otherKeys.length })
      : city;
    const label = formatMoney(amountCents);
    const accessibilityLabel = `${title}, ${label}`;
    return { id, lat, lng, label, accessibilityLabel, weight: amountCents, title, locationKeys };
  });

  function openCluster(clusterId: string): void {
    const cluster = clusters.find(({ id }) => id === clusterId);
    if (cluster) openTransactions(cluster.title, { locationKey: cluster.locationKeys });
  }

  return <ClusterMap clusters={clusters} height={MAP_HEIGHT} onClusterPress={openCluster} />;
}

function LocationBreakdown({ state, insights }: LocationBreakdownProps): ReactElement {
  const getLocationLabel = useLocationLabel();
  const openTransactions = useDrillDown(state.cardId, state.monthDates);

  return (
    <>
      <Surface>
        <SpendMap state={state} insights={insights} />
        <View className="px-4 py-3">
          <SpendHeadline insights={insights} layout="row" onPress={() => openTransactions()} />
        </View>
      </Surface>
      <RelatedFigures cardId={state.cardId} dates={state.monthDates} insights={insights} />
      <RowGroup>
        {insights.items.map((item) => {
          const { title, area, icon } = getLocationLabel(item.groupKey);
          return (
            <InsightRow
              key={item.groupKey}
              item={item}
              title={title}
              detail={area}
              leading={<IconCircle icon={icon} tone={area ? 'accent' : 'muted'} />}
              onPress={() => openTransactions(title, { locationKey: [item.groupKey] })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

export function LocationTab({ state }: { state: InsightsState }): ReactElement {
  const chartSkeleton = <Skeleton className="h-[278px] rounded-card" />;
  return (
    <MonthBreakdown state={state} grouping="location" chartSkeleton={chartSkeleton}>
      {(insights) => <LocationBreakdown state={state} insights={insights} />}
    </MonthBreakdown>
  );
}
