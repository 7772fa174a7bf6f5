import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/shared/api/api-error';
import { useErrorMessage } from '@/shared/api/error-message';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';

/** Shows why a request failed. A lockout offers the support line, which can still freeze a card. */
export function AuthErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  if (error === null) {
    return null;
  }
  if (error instanceof ApiError && error.status === 429) {
    return (
      <Notice
        tone="danger"
        icon="lock-closed"
        title={t('lockout.title')}
        message={`${getErrorMessage(error)} ${t('lockout.advice')}`}
      >
        <SupportCallButton showNumber size="sm" />
      </Notice>
    );
  }
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}
