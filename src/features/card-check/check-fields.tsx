import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DestinationPicker } from '@/shared/destinations/destination-picker';
import { useDestinationName } from '@/shared/destinations/destinations';
import { useFormatters } from '@/shared/format/use-formatters';
import { CategoryPicker } from '@/shared/merchants/category-picker';
import { MerchantPicker } from '@/shared/merchants/merchant-picker';
import { AmountField } from '@/shared/ui/amount-field';
import { CategoryIcon } from '@/shared/ui/category-icon';
import { Field } from '@/shared/ui/field';
import { MerchantAvatar } from '@/shared/ui/merchant-avatar';
import { RangeCalendar } from '@/shared/ui/range-calendar';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { SelectField } from '@/shared/ui/select-field';
import { Sheet } from '@/shared/ui/sheet';

import type { CheckForm } from './use-check-form';

const SCOPE_TYPES = ['category', 'merchant'] as const;
const CHANNELS = ['inPerson', 'online', 'atm'] as const;

type PickerName = 'category' | 'merchant' | 'destination' | 'date';

interface CheckFieldsProps {
  cardId: string;
  form: CheckForm;
}

export function CheckFields({ cardId, form }: CheckFieldsProps): ReactElement {
  const { t } = useTranslation(['cardCheck', 'common']);
  const { formatRelativeDate, getToday } = useFormatters();
  const getDestinationName = useDestinationName();
  const { control, setValue } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [scopeType, category, merchant, channel, destination, date] = useWatch({
    control,
    name: ['scopeType', 'category', 'merchant', 'channel', 'destination', 'date'],
  });
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const revalidation = { shouldValidate: isSubmitted };

  return (
    <>
      <AmountField control={control} name="amount" label={t('form.amount')} />
      <SegmentedControl
        accessibilityLabel={t('form.scope')}
        segments={SCOPE_TYPES.map((value) => ({ value, label: t(`form.${value}`) }))}
        value={scopeType}
        onChange={(value) => setValue('scopeType', value)}
      />
      {scopeType === 'category' ? (
        <SelectField
          label={t('form.category')}
          placeholder={t('form.choose.category')}
          value={category && t(`common:categories.${category}`)}
          leading={category && <CategoryIcon category={category} size="sm" />}
          error={errors.category?.message}
          onPress={() => setOpenPicker('category')}
        />
      ) : (
        <SelectField
          label={t('form.merchant')}
          placeholder={t('form.choose.merchant')}
          value={merchant?.name}
          leading={
            merchant && (
              <MerchantAvatar logoUrl={merchant.logoUrl} category={merchant.category} size="sm" />
            )
          }
          error={errors.merchant?.message}
          onPress={() => setOpenPicker('merchant')}
        />
      )}
      <Field label={t('form.channel')}>
        <SegmentedControl
          accessibilityLabel={t('form.channel')}
          segments={CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
          value={channel}
          onChange={(value) => setValue('channel', value)}
        />
      </Field>
      <SelectField
        label={t('form.place')}
        placeholder={t(scopeType === 'category' ? 'form.homePlace' : 'form.merchantPlace')}
        value={destination && getDestinationName(destination)}
        onPress={() => setOpenPicker('destination')}
      />
      <SelectField
        label={t('form.date')}
        placeholder={t('common:days.today')}
        value={formatRelativeDate(date)}
        onPress={() => setOpenPicker('date')}
      />

      <CategoryPicker
        visible={openPicker === 'category'}
        onClose={closePicker}
        selectedCategory={category}
        onSelect={(value) => setValue('category', value, revalidation)}
      />
      <MerchantPicker
        cardId={cardId}
        visible={openPicker === 'merchant'}
        onClose={closePicker}
        selectedId={merchant?.id}
        onSelect={(value) => setValue('merchant', value, revalidation)}
      />
      <DestinationPicker
        title={t('form.place')}
        visible={openPicker === 'destination'}
        onClose={closePicker}
        selectedValues={destination ? [destination] : []}
        onSelect={(value) => setValue('destination', value === destination ? undefined : value)}
      />
      <Sheet title={t('form.date')} visible={openPicker === 'date'} onClose={closePicker}>
        <RangeCalendar
          selection="startDate"
          minDate={getToday()}
          range={{ startDate: date }}
          onChange={({ startDate = date }) => {
            setValue('date', startDate);
            closePicker();
          }}
        />
      </Sheet>
    </>
  );
}
