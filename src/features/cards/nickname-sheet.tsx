import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';
import { Button } from '@/shared/ui/button';
import { FormSheet } from '@/shared/ui/form-sheet';
import { playHaptic } from '@/shared/ui/haptics';
import { TextField } from '@/shared/ui/text-field';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { useRenameCard, type Card } from './card-queries';

const MAX_NICKNAME_LENGTH = 40;

interface NicknameSheetProps {
  card: Card;
  onClose: () => void;
}

/** Visible while mounted, so that each opening starts from the card's current nickname. */
export function NicknameSheet({ card, onClose }: NicknameSheetProps): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const mutation = useRenameCard(card.id);
  const form = useForm({ defaultValues: { nickname: card.nickname ?? '' } });

  const submitForm = form.handleSubmit(({ nickname }) =>
    mutation.mutate(nickname, {
      onSuccess: onClose,
      onError: (error) => {
        playHaptic('error');
        form.setError('nickname', { message: getErrorMessage(error) });
      },
    }),
  );

  return (
    <FormSheet
      visible
      title={t('nickname.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={mutation.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={form.control}
        name="nickname"
        label={t('nickname.label')}
        hint={isOnline ? t('nickname.hint') : t('common:offline.title')}
        placeholder={t('common:card.defaultName')}
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
