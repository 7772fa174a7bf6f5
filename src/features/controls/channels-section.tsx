import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  filterByViolation,
  useSubscriptionChecks,
} from '@/shared/subscriptions/subscription-checks';
import { SubscriptionWarning } from '@/shared/subscriptions/subscription-warning';
import { IconCircle } from '@/shared/ui/icon-circle';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';
import { SwitchRow } from '@/shared/ui/switch';

import type { ControlSectionProps } from './control-section-props';

export function ChannelsSection({
  controls: { cardId, onlineAllowed, internationalAllowed },
  onChange,
  disabled,
}: ControlSectionProps): ReactElement {
  const { t } = useTranslation('controls');
  const checks = useSubscriptionChecks(cardId);
  const count = checks.filter(({ channel }) => channel === 'online').length;
  const onlineSubtitle = count > 0 ? t('online.subscriptions', { count }) : t('online.allowed');

  function renderWarning(rule: 'online' | 'international'): ReactElement {
    const charges = filterByViolation(checks, (violation) => violation.rule === rule);
    return <SubscriptionWarning charges={charges} className="mx-4 mb-3" />;
  }

  return (
    <Section title={t('channelsTitle')}>
      <RowGroup>
        <View>
          <SwitchRow
            title={t('online.title')}
            subtitle={onlineAllowed ? onlineSubtitle : t('online.blocked')}
            leading={<IconCircle icon="globe" tone={onlineAllowed ? 'accent' : 'muted'} />}
            isOn={onlineAllowed}
            disabled={disabled}
            onToggle={(isOn) => onChange({ onlineAllowed: isOn })}
          />
          {onlineAllowed ? null : renderWarning('online')}
        </View>
        <View>
          <SwitchRow
            title={t('international.title')}
            subtitle={t(internationalAllowed ? 'international.allowed' : 'international.blocked')}
            leading={<IconCircle icon="earth" tone={internationalAllowed ? 'accent' : 'muted'} />}
            isOn={internationalAllowed}
            disabled={disabled}
            onToggle={(isOn) => onChange({ internationalAllowed: isOn })}
          />
          {internationalAllowed ? null : renderWarning('international')}
        </View>
      </RowGroup>
    </Section>
  );
}
