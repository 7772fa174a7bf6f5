import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiometricResult } from '@/shared/platform/biometrics';
import { Notice } from '@/shared/ui/notice';

/** Explains a prompt that did not succeed. The user's own cancellation needs no explanation. */
export function BiometricFailureNotice({
  result,
}: {
  result: BiometricResult | undefined;
}): ReactElement | null {
  const { t } = useTranslation('auth');
  return result === 'failed' || result === 'unavailable' ? (
    <Notice tone="danger" message={t(`biometrics.${result}`)} />
  ) : null;
}
