import { useTranslation } from 'react-i18next';

import { useDestinationName } from '@/shared/destinations/destinations';
import { useFormatters } from '@/shared/format/use-formatters';
import type { SettingSummary } from '@/shared/ui/setting-summary';

import { isNoticeOpen, useTravelNotices } from './travel-queries';

/** The current or next trip: `California, Jan 22`, or `France +2, until Feb 3`. */
export function useTravelSummary(cardId: string): SettingSummary | undefined {
  const { t } = useTranslation('travel');
  const { formatDate } = useFormatters();
  const getName = useDestinationName();
  const notices = useTravelNotices(cardId).data;
  if (!notices) return undefined;

  const [notice] = notices
    .filter(isNoticeOpen)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  if (!notice) return { text: t('summary.none') };

  const [firstName, ...otherNames] = notice.destinations.map(getName);
  const place = otherNames.length > 0 ? `${firstName} +${otherNames.length}` : firstName;
  return notice.status === 'active'
    ? { text: t('summary.active', { place, date: formatDate(notice.endDate) }), tone: 'accent' }
    : { text: t('summary.scheduled', { place, date: formatDate(notice.startDate) }) };
}
