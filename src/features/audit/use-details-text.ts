import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/api-client';
import { useDestinationName } from '@/shared/destinations/destinations';
import { joinDetails } from '@/shared/format/text';
import { getTimeZoneName } from '@/shared/format/time-zone-name';
import { useFormatters } from '@/shared/format/use-formatters';
import type { Category } from '@/shared/theme/categories';

/** Describes the values that an event set: `Restaurants · $100.00 a month`. Empty if it set none. */
export function useDetailsText(details: Schemas['AuditDetails']): string {
  const { t } = useTranslation(['audit', 'common', 'wallet']);
  const { formatDateRange, formatDistance, formatList, formatMoney } = useFormatters();
  const getDestinationName = useDestinationName();
  const { amountCents, period, startDate, endDate, response, wallet } = details;

  function describeAmount(cents: number): string {
    const amount = formatMoney(cents);
    return period ? t(`details.periods.${period}`, { amount }) : amount;
  }

  function describeCategories(
    change: 'blocked' | 'unblocked',
    categories: Category[] | null,
  ): string | null {
    const names = (categories ?? []).map((category) => t(`common:categories.${category}`));
    return names.length > 0 ? t(`details.${change}`, { names: formatList(names) }) : null;
  }

  function describeChannel(
    channel: 'online' | 'international',
    isAllowed: boolean | null,
  ): string | null {
    return isAllowed === null ? null : t(`details.${channel}.${isAllowed ? 'on' : 'off'}`);
  }

  return joinDetails(
    (response === 'mine' || response === 'notMine') && t(`details.responses.${response}`),
    details.merchantName,
    details.category && t(`common:categories.${details.category}`),
    amountCents !== null && describeAmount(amountCents),
    details.locationMode && t(`details.locationModes.${details.locationMode}`),
    details.radiusKm !== null &&
      t('details.radius', { distance: formatDistance(details.radiusKm) }),
    describeCategories('blocked', details.blockedCategories),
    describeCategories('unblocked', details.unblockedCategories),
    describeChannel('online', details.onlineAllowed),
    describeChannel('international', details.internationalAllowed),
    details.destinations && formatList(details.destinations.map(getDestinationName)),
    startDate && endDate && formatDateRange({ startDate, endDate }),
    (wallet === 'apple' || wallet === 'google') && t(`wallet:vendors.${wallet}`),
    details.timeZone && getTimeZoneName(details.timeZone),
    details.targetDeviceName,
  );
}
