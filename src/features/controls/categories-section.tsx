import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  filterByViolation,
  useSubscriptionChecks,
} from '@/shared/subscriptions/subscription-checks';
import { SubscriptionWarning } from '@/shared/subscriptions/subscription-warning';
import { CATEGORIES, type Category, categoryStyles } from '@/shared/theme/categories';
import { CategoryIcon } from '@/shared/ui/category-icon';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';
import { SwitchRow } from '@/shared/ui/switch';

import { useCategoryUsage } from './control-queries';
import type { ControlSectionProps } from './control-section-props';

export function CategoriesSection({
  controls: { cardId, blockedCategories },
  onChange,
  disabled,
}: ControlSectionProps): ReactElement {
  const { t } = useTranslation(['controls', 'common']);
  const usage = useCategoryUsage(cardId).data;
  const checks = useSubscriptionChecks(cardId);

  function describeUsage(category: Category, isBlocked: boolean): string {
    const count = usage?.find((item) => item.category === category)?.purchaseCount;
    if (count && isBlocked) return t('categories.blockedUsage', { count });
    if (count) return t('categories.usage', { count });
    if (isBlocked) return t('categories.blocked');
    return t(usage ? 'categories.unused' : 'categories.allowed');
  }

  function renderCategory(category: Category): ReactElement {
    const isBlocked = blockedCategories.includes(category);
    const declinedCharges = filterByViolation(
      checks,
      (violation) => violation.rule === 'category' && violation.category === category,
    );
    return (
      <View key={category}>
        <SwitchRow
          title={t(`common:categories.${category}`)}
          subtitle={describeUsage(category, isBlocked)}
          leading={
            isBlocked ? (
              <IconCircle icon={categoryStyles[category].icon} tone="muted" />
            ) : (
              <CategoryIcon category={category} />
            )
          }
          isOn={!isBlocked}
          disabled={disabled}
          onToggle={(isOn) => onChange({ category: { name: category, isBlocked: !isOn } })}
        />
        {isBlocked ? <SubscriptionWarning charges={declinedCharges} className="mx-4 mb-3" /> : null}
      </View>
    );
  }

  return (
    <Section
      title={t('categories.title')}
      trailing={
        blockedCategories.length > 0
          ? t('blockedCount', { count: blockedCategories.length })
          : undefined
      }
      footnote={t('categories.footnote')}
    >
      <RowGroup>{CATEGORIES.map(renderCategory)}</RowGroup>
    </Section>
  );
}
