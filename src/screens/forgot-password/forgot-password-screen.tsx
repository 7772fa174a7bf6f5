import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthErrorNotice } from '@/features/auth/auth-error-notice';
import { useRequestResetCode } from '@/features/auth/auth-mutations';
import { createUsernameSchema } from '@/features/auth/auth-schemas';
import { StepHeading } from '@/features/auth/step-heading';
import { UsernameField } from '@/features/auth/username-field';
import type { StackScreenProps } from '@/shared/routes/routes';
import { Button } from '@/shared/ui/button';
import { StackScreen } from '@/shared/ui/screen';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const codeRequest = useRequestResetCode();
  const form = useForm({
    resolver: zodResolver(z.object({ username: createUsernameSchema(t) })),
    defaultValues: { username: route.params.username },
  });

  const submitForm = form.handleSubmit(({ username }) =>
    codeRequest.mutate(
      { username },
      {
        onSuccess: ({ challengeId }) => navigation.navigate('ResetCode', { challengeId, username }),
      },
    ),
  );

  return (
    <StackScreen
      title={t('forgotPassword.title')}
      footer={
        <Button
          label={t('forgotPassword.username.submit')}
          loading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepHeading
        title={t('forgotPassword.username.title')}
        message={t('forgotPassword.username.message')}
      />
      <AuthErrorNotice error={codeRequest.error} />
      <UsernameField
        control={form.control}
        name="username"
        label={t('fields.username')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </StackScreen>
  );
}
