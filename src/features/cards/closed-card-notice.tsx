import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';

export function ClosedCardNotice(): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  return (
    <Notice title={t('closed.title')} message={t('closed.message')}>
      <Button
        size="sm"
        icon="add"
        label={t('closed.linkReplacement')}
        onPress={() => navigation.navigate('CardLink')}
      />
    </Notice>
  );
}
