import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVerifySignInCode } from '@/features/auth/auth-mutations';
import { CodeStep } from '@/features/auth/code-step';
import type { StackScreenProps } from '@/shared/routes/routes';

export function VerifyCodeScreen({
  navigation,
  route,
}: StackScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const verification = useVerifySignInCode();
  return (
    <CodeStep
      challengeId={route.params.challengeId}
      message={t('verifyCode.message')}
      verification={verification}
      onChallengeExpired={navigation.goBack}
    />
  );
}
