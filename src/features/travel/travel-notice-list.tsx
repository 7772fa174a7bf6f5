import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/shared/ui/section';
import { SupportCallButton } from '@/shared/ui/support-call-button';
import { Text } from '@/shared/ui/text';

import { TravelNoticeTile } from './travel-notice-tile';
import { isNoticeOpen, type TravelNotice } from './travel-queries';

const GROUPS = ['cardholder', 'issuer', 'past'] as const;

interface TravelNoticeListProps {
  notices: readonly TravelNotice[];
  onEdit: (notice: TravelNotice) => void;
}

/** The cardholder's open notices, then the issuer's, then those that ended or were cancelled. */
export function TravelNoticeList({ notices, onEdit }: TravelNoticeListProps): ReactElement[] {
  const { t } = useTranslation('travel');

  return GROUPS.flatMap((group) => {
    const members = notices.filter(
      (notice) => (isNoticeOpen(notice) ? notice.source : 'past') === group,
    );
    if (members.length === 0) return [];
    return (
      <Section key={group} title={t(`groups.${group}`)}>
        {members.map((notice) => (
          <TravelNoticeTile
            key={notice.id}
            notice={notice}
            onPress={group === 'cardholder' ? () => onEdit(notice) : undefined}
          />
        ))}
        {group === 'issuer' ? (
          <View className="flex-row items-center gap-3 pl-0.5">
            <Text variant="footnote" className="flex-1">
              {t('issuerFootnote')}
            </Text>
            <SupportCallButton iconOnly />
          </View>
        ) : null}
      </Section>
    );
  });
}
