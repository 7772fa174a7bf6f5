import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/format/text';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { useViolationText } from '@/shared/violations/use-violation-text';

import type { Alert } from './alert-queries';

/** The next step that is particular to the alert's type, or to the state of its card. */
export function NextStepNotice({ alert }: { alert: Alert }): ReactElement | null {
  const { t } = useTranslation('alerts', { keyPrefix: 'review' });
  const navigation = useNavigation();
  const getViolationText = useViolationText();
  const { cardId, type, response, card, details } = alert;

  if (type === 'postedWhileBlocked') {
    const reasons = details.violations.map((violation) => getViolationText(violation).title);
    return (
      <Notice title={joinDetails(...reasons)} message={t('posted')}>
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
