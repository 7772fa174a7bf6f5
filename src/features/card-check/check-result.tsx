import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui/button';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Notice } from '@/shared/ui/notice';
import { Text } from '@/shared/ui/text';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useViolationText } from '@/shared/violations/use-violation-text';

import type { CardCheckResult } from './card-check-query';
import { useRemedy } from './use-remedy';

interface CheckResultProps {
  cardId: string;
  result: CardCheckResult;
}

export function CheckResult({ cardId, result }: CheckResultProps): ReactElement {
  const { t } = useTranslation('cardCheck');
  const getText = useViolationText('planned');
  const getRemedy = useRemedy(cardId);
  const { approved, violations, usesOverride } = result;
  const heading = t(approved ? 'result.approved' : 'result.declined');
  useAnnouncement(heading);

  return (
    <>
      <View className="items-center gap-1 pb-2 pt-4">
        <IconCircle
          size="lg"
          icon={approved ? 'checkmark' : 'close'}
          tone={approved ? 'accent' : 'danger'}
        />
        <Text variant="largeTitle" role="heading" className="pt-3 text-center">
          {heading}
        </Text>
        <Text tone="muted" className="text-center">
          {approved
            ? t(usesOverride ? 'result.approvedByOverride' : 'result.approvedMessage')
            : t('result.declinedMessage', { count: violations.length })}
        </Text>
      </View>
      {violations.map((violation, index) => {
        const { title, detail } = getText(violation);
        const { label, onPress } = getRemedy(violation);
        return (
          <Notice key={index} tone="warning" title={title} message={detail}>
            <Button variant="secondary" size="sm" label={label} onPress={onPress} />
          </Notice>
        );
      })}
      {result.isLocationUnverified ? (
        <Notice icon="phone-portrait" message={t('result.nearPhone')} />
      ) : null}
    </>
  );
}
