import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClosedCardNotice } from '@/features/cards/closed-card-notice';
import { useCardEditability } from '@/features/cards/use-card-editability';
import { CancelNoticeButton } from '@/features/travel/cancel-notice-button';
import { DatesField } from '@/features/travel/dates-field';
import { DestinationsField } from '@/features/travel/destinations-field';
import { type TravelNotice, useSaveTravelNotice } from '@/features/travel/travel-queries';
import { MAX_NOTE_LENGTH, tripFormSchema } from '@/features/travel/trip-form-schema';
import { hasFieldError } from '@/shared/api/api-error';
import { useErrorMessage } from '@/shared/api/error-message';
import { Button } from '@/shared/ui/button';
import { StackScreen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';
import { showToast } from '@/shared/ui/toast';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';

interface TravelNoticeEditorProps {
  cardId: string;
  /** Absent for a new notice. */
  notice?: TravelNotice;
  initialDestinations?: string[];
  onSaved: (notice: TravelNotice) => void;
}

export function TravelNoticeEditor({
  cardId,
  notice,
  initialDestinations = [],
  onSaved,
}: TravelNoticeEditorProps): ReactElement {
  const { t } = useTranslation('travel');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { isEditable, isClosed } = useCardEditability(cardId);
  const { mutate: saveNotice, isPending } = useSaveTravelNotice(cardId, notice?.id);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(tripFormSchema),
    defaultValues: {
      destinations: notice?.destinations ?? initialDestinations,
      dates: notice ? { startDate: notice.startDate, endDate: notice.endDate } : {},
      note: notice?.note ?? '',
    },
  });
  // The calendar is tall, so an invalid field may be out of view when Save is pressed.
  const hasErrors = Object.keys(formState.errors).length > 0;
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  function closeCancelledNotice(): void {
    showToast({ type: 'success', message: t('cancellation.done') });
    disableGuard();
    navigation.goBack();
  }

  function showSaveError(error: Error): void {
    const message = getErrorMessage(error);
    const isDateError = hasFieldError(error, 'startDate') || hasFieldError(error, 'endDate');
    if (isDateError) setError('dates', { message });
    else showToast({ type: 'error', message });
  }

  const submitForm = handleSubmit((trip) =>
    saveNotice(trip, { onSuccess: onSaved, onError: showSaveError }),
  );

  return (
    <StackScreen
      title={t(notice ? 'form.editTitle' : 'form.createTitle')}
      action={
        notice ? (
          <CancelNoticeButton
            notice={notice}
            disabled={!isEditable || isPending}
            onCancelled={closeCancelledNotice}
          />
        ) : null
      }
      footer={
        <>
          {hasErrors ? (
            <Text variant="footnote" tone="danger" className="text-center">
              {t('form.hasErrors')}
            </Text>
          ) : null}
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
      <DestinationsField control={control} />
      <DatesField control={control} hasStarted={notice?.status === 'active'} />
      <TextField
        control={control}
        name="note"
        label={t('form.note')}
        hint={t('form.noteHint', { max: MAX_NOTE_LENGTH })}
        multiline
      />
      {discardSheet}
    </StackScreen>
  );
}
