import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@/shared/merchants/category-picker';
import { MerchantPicker } from '@/shared/merchants/merchant-picker';
import { AmountField } from '@/shared/ui/amount-field';
import { Field } from '@/shared/ui/field';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { SelectField } from '@/shared/ui/select-field';

import { LIMIT_PERIODS, type LimitForm, SCOPE_TYPES } from './limit-form-schema';
import type { LimitTerms } from './limit-queries';
import { ScopeIcon, useScopeName } from './limit-scope';

interface LimitFieldsProps {
  cardId: string;
  control: LimitForm['control'];
}

function ScopeFields({ cardId, control }: LimitFieldsProps): ReactElement {
  const { t } = useTranslation('limits');
  const getScopeName = useScopeName();
  const { field, fieldState } = useController({ control, name: 'scope' });
  const scope = field.value;
  const [emptyScopeType, setEmptyScopeType] = useState<LimitTerms['scopeType']>('category');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const chosenScopeType = scope && (scope.merchant ? 'merchant' : 'category');
  const scopeType = chosenScopeType ?? emptyScopeType;
  const closePicker = (): void => setIsPickerVisible(false);

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('form.scopeType')}
        segments={SCOPE_TYPES.map((value) => ({ value, label: t(`scopeTypes.${value}`) }))}
        value={scopeType}
        onChange={(value) => {
          setEmptyScopeType(value);
          field.onChange(null);
        }}
      />
      <SelectField
        label={t('form.scope')}
        placeholder={t(`form.placeholders.${scopeType}`)}
        value={scope ? getScopeName(scope) : undefined}
        leading={scope ? <ScopeIcon scope={scope} size="sm" /> : null}
        error={fieldState.error?.message}
        onPress={() => setIsPickerVisible(true)}
      />
      <CategoryPicker
        visible={isPickerVisible && scopeType === 'category'}
        selectedCategory={scope?.category}
        onSelect={(category) => field.onChange({ category })}
        onClose={closePicker}
      />
      <MerchantPicker
        cardId={cardId}
        visible={isPickerVisible && scopeType === 'merchant'}
        selectedId={scope?.merchant?.id}
        onSelect={(merchant) => field.onChange({ category: merchant.category, merchant })}
        onClose={closePicker}
      />
    </>
  );
}

function PeriodField({ control }: Pick<LimitFieldsProps, 'control'>): ReactElement {
  const { t } = useTranslation('limits');
  const { field, fieldState } = useController({ control, name: 'period' });
  return (
    <Field
      label={t('form.period')}
      hint={t(`form.periodHints.${field.value}`)}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        accessibilityLabel={t('form.period')}
        segments={LIMIT_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function LimitFields({ cardId, control }: LimitFieldsProps): ReactElement {
  const { t } = useTranslation('limits');
  return (
    <>
      <ScopeFields cardId={cardId} control={control} />
      <PeriodField control={control} />
      <AmountField control={control} name="amount" label={t('form.amount')} />
    </>
  );
}
