import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';

import type { Alert } from './alert-queries';

/** The next step that is particular to the alert's type, or to the state of its card. */
export function NextStepNotice({ alert }: { alert: Alert }): ReactElement | null {
  const { t } = useTranslation('alerts', { keyPrefix: 'review' });
  const navigation = useNavigation();
  const { cardId, type, response, card } = alert;

  if (type === 'postedWhileBlocked') {
    return (
      <Notice title={t('posted.title')} message={t('posted.message')}>
        <SupportCallButton size="sm" />
      </Notice>
    );
  }
  if (response === 'mine' && card.status === 'frozen') {
    return (
      <Notice
        tone="frozen"
        title={t('confirmed.stillFrozenTitle')}
        message={t('confirmed.stillFrozenMessage')}
      >
        <Button
          size="sm"
          variant="frozen"
          label={t('confirmed.openCard')}
          onPress={() => navigation.navigate('CardDetail', { cardId })}
        />
      </Notice>
    );
  }
  if (type === 'locationUnverified') {
    return (
      <Notice icon="navigate" title={t('location.title')} message={t('location.message')}>
        <Button
          size="sm"
          label={t('location.action')}
          onPress={() => navigation.navigate('Controls', { cardId })}
        />
      </Notice>
    );
  }
  return null;
}
