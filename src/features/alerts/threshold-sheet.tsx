import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAmountSchema } from '@/shared/format/input-schemas';
import { useFormatters } from '@/shared/format/use-formatters';
import { AmountField } from '@/shared/ui/amount-field';
import { Button } from '@/shared/ui/button';
import { FormSheet } from '@/shared/ui/form-sheet';
import { useIsOnline } from '@/shared/ui/use-is-online';

const DEFAULT_THRESHOLD_CENTS = 10_000;
const MAX_THRESHOLD_CENTS = 10_000_000;

const thresholdSchema = z.object({ amountCents: createAmountSchema(0, MAX_THRESHOLD_CENTS) });

interface ThresholdSheetProps {
  amountCents: number | null;
  isSaving: boolean;
  onSave(amountCents: number): void;
  onClose(): void;
}

/** Asks for the amount above which a purchase raises an alert. It is open while mounted. */
export function ThresholdSheet({
  amountCents,
  isSaving,
  onSave,
  onClose,
}: ThresholdSheetProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { formatAmountInput } = useFormatters();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(thresholdSchema),
    defaultValues: { amountCents: formatAmountInput(amountCents ?? DEFAULT_THRESHOLD_CENTS) },
  });
  const submitForm = handleSubmit((values) => onSave(values.amountCents));

  return (
    <FormSheet
      visible
      title={t('preferences.aboveAmount')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={isSaving}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <AmountField
        control={control}
        name="amountCents"
        label={t('preferences.amountLabel')}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
