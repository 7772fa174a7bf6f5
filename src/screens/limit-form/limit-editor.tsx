import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { useCardEditability } from '@/features/cards/use-card-editability';
import { DeleteLimitButton } from '@/features/limits/delete-limit-button';
import { LimitFields } from '@/features/limits/limit-fields';
import { limitFormSchema } from '@/features/limits/limit-form-schema';
import { BacktestSummary, SpendPreview, useFormPreview } from '@/features/limits/limit-preview';
import { type SpendLimit, useSaveLimit } from '@/features/limits/limit-queries';
import { getLimitScope } from '@/features/limits/limit-scope';
import { hasErrorCode } from '@/shared/api/api-error';
import { useErrorMessage } from '@/shared/api/error-message';
import { useFormatters } from '@/shared/format/use-formatters';
import { Button } from '@/shared/ui/button';
import { StackScreen } from '@/shared/ui/screen';
import { showToast } from '@/shared/ui/toast';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';

interface LimitEditorProps {
  cardId: string;
  /** Absent for a new limit. */
  limit?: SpendLimit;
}

export function LimitEditor({ cardId, limit }: LimitEditorProps): ReactElement {
  const { t } = useTranslation('limits');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { formatAmountInput } = useFormatters();
  const { isEditable, isClosed } = useCardEditability(cardId);
  const { mutate: saveLimit, isPending } = useSaveLimit(cardId, limit?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(limitFormSchema),
    // `limit` starts from the cache, and another phone can change it while the form is open.
    resetOptions: { keepDirtyValues: true },
    values: {
      scope: limit ? getLimitScope(limit) : null,
      period: limit?.period ?? 'monthly',
      amount: limit ? formatAmountInput(limit.amountCents) : '',
    },
  });
  const previewQuery = useFormPreview(cardId, control);
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  function closeForm(message: string): void {
    showToast({ type: 'success', message });
    disableGuard();
    navigation.goBack();
  }

  function showSaveError(error: Error): void {
    const message = getErrorMessage(error);
    if (hasErrorCode(error, 'limit_exists')) setError('period', { message });
    else showToast({ type: 'error', message });
  }

  const submitForm = handleSubmit((terms) =>
    saveLimit(terms, { onSuccess: () => closeForm(t('form.saved')), onError: showSaveError }),
  );

  return (
    <StackScreen
      title={t(limit ? 'form.editTitle' : 'form.createTitle')}
      action={
        limit ? (
          <DeleteLimitButton
            limit={limit}
            disabled={!isEditable || isPending}
            onDeleted={() => closeForm(t('deletion.done'))}
          />
        ) : null
      }
      footer={
        <>
          {previewQuery?.data ? <BacktestSummary preview={previewQuery.data} /> : null}
          <Button
            label={t('form.save')}
            loading={isPending}
            disabled={!isEditable}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {isClosed ? <ClosedCardNotice /> : null}
      <LimitFields cardId={cardId} control={control} />
      {previewQuery ? <SpendPreview query={previewQuery} /> : null}
      {discardSheet}
    </StackScreen>
  );
}
