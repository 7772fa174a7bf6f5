import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './text';

export function Wordmark({
  variant = 'largeTitle',
}: {
  variant?: 'largeTitle' | 'hero';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant={variant}>
      {t('appName')}
      <Text variant={variant} tone="accent">
        .
      </Text>
    </Text>
  );
}
