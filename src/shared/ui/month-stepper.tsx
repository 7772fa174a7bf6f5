import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, type CalendarMonth } from '@/shared/format/calendar-date';
import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';

import { IconButton } from './icon-button';
import { Text } from './text';

interface MonthStepperProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
  minMonth?: CalendarMonth;
  maxMonth?: CalendarMonth;
}

/** A month's name between previous and next buttons. */
export function MonthStepper({
  month,
  onChange,
  minMonth,
  maxMonth,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('calendar.previousMonth')}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text variant="headline" role="heading" aria-live="polite" className="flex-1 text-center">
        {capitalizeText(formatMonth(month, 'longWithYear'))}
      </Text>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={t('calendar.nextMonth')}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
