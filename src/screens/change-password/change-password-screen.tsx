import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthErrorNotice } from '@/features/auth/auth-error-notice';
import { useChangePassword } from '@/features/auth/auth-mutations';
import { createNewPasswordSchema, createPasswordSchema } from '@/features/auth/auth-schemas';
import { NewPasswordField } from '@/features/auth/new-password-field';
import { PasswordField } from '@/features/auth/password-field';
import { hasFieldError } from '@/shared/api/api-error';
import { useErrorMessage } from '@/shared/api/error-message';
import type { StackScreenProps } from '@/shared/routes/routes';
import { Button } from '@/shared/ui/button';
import { StackScreen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { showToast } from '@/shared/ui/toast';
import { useDiscardGuard } from '@/shared/ui/use-discard-guard';
import { useIsOnline } from '@/shared/ui/use-is-online';

const FIELD_NAMES = ['currentPassword', 'newPassword'] as const;

function findRejectedField(error: Error | null): (typeof FIELD_NAMES)[number] | undefined {
  return FIELD_NAMES.find((name) => hasFieldError(error, name));
}

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const change = useChangePassword();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: createPasswordSchema(t),
        newPassword: createNewPasswordSchema(t),
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((passwords) =>
    change.mutate(passwords, {
      onSuccess() {
        showToast({ type: 'success', message: t('changePassword.success') });
        disableGuard();
        navigation.goBack();
      },
      onError(error) {
        const fieldName = findRejectedField(error);
        if (fieldName) {
          form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
        }
      },
    }),
  );

  return (
    <StackScreen
      title={t('changePassword.title')}
      footer={
        <Button
          label={t('changePassword.submit')}
          loading={change.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <Text tone="muted" className="pb-2">
        {t('changePassword.message')}
      </Text>
      <AuthErrorNotice error={findRejectedField(change.error) ? null : change.error} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={() => submitForm()}
      />
      {discardSheet}
    </StackScreen>
  );
}
