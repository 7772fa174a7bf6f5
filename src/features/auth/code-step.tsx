import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/shared/api/api-error';
import { useErrorMessage } from '@/shared/api/error-message';
import { Button } from '@/shared/ui/button';
import { CodeField } from '@/shared/ui/code-field';
import { StackScreen } from '@/shared/ui/screen';
import { showToast } from '@/shared/ui/toast';

import { AuthErrorNotice } from './auth-error-notice';
import { type CodeVerification, useResendCode } from './auth-mutations';
import { codeFormSchema } from './auth-schemas';
import { ResendCodeButton } from './resend-code-button';
import { StepHeading } from './step-heading';

type CodeStepProps = {
  challengeId: string;
  message: string;
  verification: CodeVerification;
  onVerified?(): void;
  /** No new code can be sent, so the flow must start again. */
  onChallengeExpired(): void;
};

/** The screen that takes a mailed code, for sign-in and for a password reset. */
export function CodeStep({
  challengeId,
  message,
  verification,
  onVerified,
  onChallengeExpired,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const resendMutation = useResendCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [requestError, setRequestError] = useState<Error | null>(null);
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    // After a wrong code, the first digits of the next one are no error.
    reValidateMode: 'onSubmit',
  });

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'challenge_expired')) {
      showToast({ type: 'error', message: getErrorMessage(error) });
      onChallengeExpired();
    } else if (hasErrorCode(error, 'invalid_code', 'code_expired')) {
      form.setValue('code', '');
      form.setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      setRequestError(error);
    }
  }

  const submitForm = form.handleSubmit(({ code }) => {
    setRequestError(null);
    verification.mutate({ challengeId, code }, { onSuccess: onVerified, onError: handleError });
  });

  function resendCode(): void {
    setRequestError(null);
    resendMutation.mutate(
      { challengeId },
      {
        onSuccess() {
          form.reset();
          setSentAt(Date.now());
          showToast({ type: 'success', message: t('verifyCode.resent') });
        },
        onError: handleError,
      },
    );
  }

  return (
    <StackScreen
      footer={
        <Button
          label={t('verifyCode.submit')}
          loading={verification.isPending}
          onPress={submitForm}
        />
      }
    >
      <StepHeading title={t('verifyCode.title')} message={message} />
      <AuthErrorNotice error={requestError} />
      <CodeField
        control={form.control}
        name="code"
        label={t('fields.code')}
        onComplete={submitForm}
      />
      <ResendCodeButton sentAt={sentAt} loading={resendMutation.isPending} onPress={resendCode} />
    </StackScreen>
  );
}
