import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';

import { Button, type ButtonProps } from './button';
import { EmptyState } from './empty-state';
import { Notice } from './notice';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Draws an inline notice, for a failed section of an otherwise usable screen. */
  compact?: boolean;
}

/** The cause of a failed load, with a retry button. */
export function ErrorState({
  error,
  onRetry,
  isRetrying,
  compact = false,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const text = { title: t('loadFailed'), message: getErrorMessage(error) };
  const action: ButtonProps = {
    label: t('actions.retry'),
    icon: 'refresh',
    variant: 'secondary',
    loading: isRetrying,
    onPress: onRetry,
  };

  return compact ? (
    <Notice tone="warning" {...text}>
      <Button size="sm" {...action} />
    </Notice>
  ) : (
    <EmptyState icon="alert-circle" tone="danger" action={action} {...text} />
  );
}
