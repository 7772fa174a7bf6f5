import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVerifyResetCode } from '@/features/auth/auth-mutations';
import { CodeStep } from '@/features/auth/code-step';
import type { StackScreenProps } from '@/shared/routes/routes';

export function ResetCodeScreen({
  navigation,
  route,
}: StackScreenProps<'ResetCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { challengeId, username } = route.params;
  const verification = useVerifyResetCode();
  return (
    <CodeStep
      challengeId={challengeId}
      message={t('forgotPassword.codeMessage', { username })}
      verification={verification}
      onVerified={() => navigation.replace('ResetPassword', { challengeId })}
      onChallengeExpired={navigation.goBack}
    />
  );
}
