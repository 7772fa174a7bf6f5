import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, getMonthRange } from '@/shared/format/calendar-date';
import { capitalizeText } from '@/shared/format/text';
import { useFormatters } from '@/shared/format/use-formatters';
import type { TransactionFilter } from '@/shared/routes/routes';
import { Chip, RemovableChip } from '@/shared/ui/chip';

import { EMPTY_GROUPS, FILTER_GROUPS, type FilterGroup, toggleCategory } from './filters';

interface FilterChipsProps {
  filter: TransactionFilter;
  /** Names the place or the merchant that the list was opened for. */
  subjectLabel?: string;
  onChange: (filter: TransactionFilter) => void;
  onOpenGroup: (group: FilterGroup) => void;
}

function useDatesLabel({ startDate, endDate }: TransactionFilter): string | undefined {
  const { formatDateRange, formatMonth } = useFormatters();
  if (!startDate || !endDate) return undefined;
  const month = getMonth(startDate);
  const monthRange = getMonthRange(month);
  return startDate === monthRange.startDate && endDate === monthRange.endDate
    ? capitalizeText(formatMonth(month, 'longWithYear'))
    : formatDateRange({ startDate, endDate });
}

/** A removable chip for each filter that is set, then a chip that opens each unused group. */
export function FilterChips({
  filter,
  subjectLabel,
  onChange,
  onOpenGroup,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const datesLabel = useDatesLabel(filter);
  const { category: categories = [], status, locationKey, merchantId } = filter;
  const isGroupSet = { category: categories.length > 0, dates: datesLabel, status };

  return (
    <>
      {locationKey?.length || merchantId ? (
        <RemovableChip
          icon={merchantId ? 'storefront' : 'location'}
          label={subjectLabel ?? t(merchantId ? 'filters.merchant' : 'filters.location')}
          onRemove={() => onChange({ ...filter, locationKey: undefined, merchantId: undefined })}
        />
      ) : null}
      {categories.map((category) => (
        <RemovableChip
          key={category}
          label={t(`common:categories.${category}`)}
          onRemove={() => onChange(toggleCategory(filter, category))}
        />
      ))}
      {datesLabel ? (
        <RemovableChip
          label={datesLabel}
          onRemove={() => onChange({ ...filter, ...EMPTY_GROUPS.dates })}
        />
      ) : null}
      {status ? (
        <RemovableChip
          label={t(`status.${status}`)}
          onRemove={() => onChange({ ...filter, ...EMPTY_GROUPS.status })}
        />
      ) : null}
      {FILTER_GROUPS.filter((group) => !isGroupSet[group]).map((group) => (
        <Chip key={group} label={t(`filters.${group}`)} onPress={() => onOpenGroup(group)} />
      ))}
    </>
  );
}
