import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TransactionFilter } from '@/shared/routes/routes';
import { CATEGORIES, categoryStyles } from '@/shared/theme/categories';
import { useTheme } from '@/shared/theme/use-theme';
import { Button, ButtonRow } from '@/shared/ui/button';
import { Chip, ChipRow } from '@/shared/ui/chip';
import { Section } from '@/shared/ui/section';
import { Sheet } from '@/shared/ui/sheet';

import { DateFilter } from './date-filter';
import { EMPTY_GROUPS, FILTER_GROUPS, type FilterGroup, STATUSES, toggleCategory } from './filters';

interface FilterGroupProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

function CategoryFilter({ filter, onChange }: FilterGroupProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryColor } = useTheme();
  return (
    <ChipRow>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={categoryStyles[category].icon}
          iconColor={getCategoryColor(category)}
          label={t(`categories.${category}`)}
          selected={filter.category?.includes(category)}
          onPress={() => onChange(toggleCategory(filter, category))}
        />
      ))}
    </ChipRow>
  );
}

function StatusFilter({ filter, onChange }: FilterGroupProps): ReactElement {
  const { t } = useTranslation('transactions');
  return (
    <ChipRow>
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`status.${status}`)}
          selected={filter.status === status}
          onPress={() =>
            onChange({ ...filter, status: filter.status === status ? undefined : status })
          }
        />
      ))}
    </ChipRow>
  );
}

const GROUP_COMPONENTS = { category: CategoryFilter, dates: DateFilter, status: StatusFilter };

interface FilterSheetProps {
  /** The one group to show, or all of them. */
  scope: FilterGroup | 'all';
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  onClose: () => void;
}

/** Each choice applies at once, so no way of closing the sheet loses one. Mount it to open it. */
export function FilterSheet({ scope, filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const [draft, setDraft] = useState(filter);
  const groups: readonly FilterGroup[] = scope === 'all' ? FILTER_GROUPS : [scope];

  function changeFilter(nextFilter: TransactionFilter): void {
    setDraft(nextFilter);
    // Until a second day is pressed, the range is the first day alone.
    onChange({ ...nextFilter, endDate: nextFilter.endDate ?? nextFilter.startDate });
  }

  function clearGroups(): void {
    onChange(groups.reduce((result, group) => ({ ...result, ...EMPTY_GROUPS[group] }), filter));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(`filters.${scope}`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            className="grow"
            label={t('common:actions.clear')}
            onPress={clearGroups}
          />
          <Button className="grow-[2]" label={t('common:actions.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <View className="gap-1">
        {groups.map((group) => {
          const Group = GROUP_COMPONENTS[group];
          const content = <Group key={group} filter={draft} onChange={changeFilter} />;
          return scope === 'all' ? (
            <Section key={group} title={t(`filters.${group}`)}>
              {content}
            </Section>
          ) : (
            content
          );
        })}
      </View>
    </Sheet>
  );
}
