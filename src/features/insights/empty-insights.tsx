import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  addMonths,
  type CalendarMonth,
  getMonth,
  getMonthRange,
} from '@/shared/format/calendar-date';
import { useFormatters } from '@/shared/format/use-formatters';
import type { ButtonProps } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';

import type { Insights, InsightsState } from './use-insights';

interface EmptyInsightsProps {
  state: InsightsState;
  insights: Insights;
  /** Undefined on the tab of 12 months. */
  month?: CalendarMonth;
}

/** Says that nothing has posted, and offers the nearest thing to look at. */
export function EmptyInsights({ state, insights, month }: EmptyInsightsProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMoney, formatMonth } = useFormatters();
  const { navigate } = useNavigation();
  const { firstPostedDate, pendingCents } = insights;
  const { cardId } = state;

  function getAction(): ButtonProps {
    if (pendingCents > 0) {
      const filter = { cardId, status: 'pending', ...(month && getMonthRange(month)) } as const;
      return {
        label: t('empty.seePending', { amount: formatMoney(pendingCents) }),
        onPress: () => navigate('TransactionList', { title: t('pending'), filter }),
      };
    }
    if (month && firstPostedDate && getMonth(firstPostedDate) < month) {
      const previousMonth = addMonths(month, -1);
      return {
        label: t('empty.seeMonth', { month: formatMonth(previousMonth) }),
        onPress: () => state.setMonth(previousMonth),
      };
    }
    return {
      label: t('empty.seeTransactions'),
      onPress: () => navigate('TransactionList', { filter: { cardId } }),
    };
  }

  const periodTitle = month
    ? t('empty.monthTitle', { month: formatMonth(month) })
    : t('empty.yearTitle');
  return (
    <EmptyState
      icon={month ? 'pie-chart' : 'bar-chart'}
      title={firstPostedDate ? periodTitle : t('empty.noHistoryTitle')}
      message={t('empty.message')}
      action={{ variant: 'secondary', ...getAction() }}
    />
  );
}
