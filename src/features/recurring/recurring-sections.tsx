import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';

import { getItemKey, getRecurringGroup, RECURRING_GROUPS } from './recurring-groups';
import type { RecurringItem } from './recurring-queries';
import { RecurringRow } from './recurring-row';

interface RecurringSectionsProps {
  items: readonly RecurringItem[];
  onSelect: (item: RecurringItem) => void;
}

/** One section for each group that has items. Ignored merchants stay collapsed until asked for. */
export function RecurringSections({ items, onSelect }: RecurringSectionsProps): ReactElement {
  const { t } = useTranslation('recurring');
  const [showsIgnored, setShowsIgnored] = useState(false);

  const sections = RECURRING_GROUPS.map((group) => {
    const groupItems = items.filter((item) => getRecurringGroup(item) === group);
    if (groupItems.length === 0) return null;
    const isCollapsible = group === 'ignored';
    const toggleButton = (
      <Button
        size="sm"
        variant="text"
        label={showsIgnored ? t('hideIgnored') : t('showIgnored', { count: groupItems.length })}
        onPress={() => setShowsIgnored(!showsIgnored)}
      />
    );
    return (
      <Section
        key={group}
        title={t(`groups.${group}`)}
        trailing={isCollapsible ? toggleButton : null}
        footnote={group === 'upcoming' ? undefined : t(`groupNotes.${group}`)}
      >
        {isCollapsible && !showsIgnored ? null : (
          <RowGroup>
            {groupItems.map((item) => (
              <RecurringRow key={getItemKey(item)} item={item} onPress={() => onSelect(item)} />
            ))}
          </RowGroup>
        )}
      </Section>
    );
  });

  return <>{sections}</>;
}
