import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/format/use-formatters';
import { CategoryIcon } from '@/shared/ui/category-icon';
import { Icon } from '@/shared/ui/icon';
import { ListRow } from '@/shared/ui/list-row';
import { QueryView } from '@/shared/ui/query-view';
import { Section } from '@/shared/ui/section';
import { SkeletonRows } from '@/shared/ui/skeleton';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { type RuleViolation, useViolationText } from '@/shared/violations/use-violation-text';

import type { TravelNotice } from './travel-queries';
import { type TripCheckItem, useTripCheck } from './trip-check-queries';

interface TripCheckProps {
  notice: TravelNotice;
  /** Opens the screen that changes the violated rule. */
  onResolve: (violation: RuleViolation) => void;
}

/** Typical purchases on a trip, those that would be declined first. */
export function TripCheck({ notice, onResolve }: TripCheckProps): ReactElement {
  const { t } = useTranslation('travel');
  const { formatMoney } = useFormatters();
  const getViolationText = useViolationText('planned');
  const query = useTripCheck(notice);

  function renderViolation(violation: RuleViolation, index: number): ReactElement {
    const { reason, detail } = getViolationText(violation);
    return (
      <Fragment key={index}>
        <Text variant="footnote" tone="danger">
          {t('check.declined', { reason })}
        </Text>
        {detail ? <Text variant="footnote">{detail}</Text> : null}
      </Fragment>
    );
  }

  function renderItem({ key, category, amountCents, violations }: TripCheckItem): ReactElement {
    const [firstViolation] = violations;
    const content = {
      title: t(`check.samples.${key}`, { amount: formatMoney(amountCents) }),
      leading: <CategoryIcon category={category} size="sm" />,
    };
    return firstViolation ? (
      <ListRow
        key={key}
        {...content}
        subtitle={violations.map(renderViolation)}
        onPress={() => onResolve(firstViolation)}
      />
    ) : (
      <ListRow
        key={key}
        {...content}
        accessibilityLabel={`${content.title}, ${t('check.approved')}`}
        value={<Icon name="checkmark-circle" size={22} tone="accent" />}
      />
    );
  }

  return (
    <Section title={t('check.title')} footnote={t('check.footnote')}>
      <QueryView compact query={query} skeleton={<SkeletonRows rowCount={6} />}>
        {(items) => (
          <RowGroup>
            {items.filter(({ violations }) => violations.length > 0).map(renderItem)}
            {items.filter(({ violations }) => violations.length === 0).map(renderItem)}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
