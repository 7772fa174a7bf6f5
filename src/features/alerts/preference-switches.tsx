import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/format/use-formatters';
import { Icon } from '@/shared/ui/icon';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Section } from '@/shared/ui/section';
import { RowGroup } from '@/shared/ui/surface';
import { SwitchRow } from '@/shared/ui/switch';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { type AlertPreferences, isSuspiciousOnly, usePreferenceEditor } from './preference-queries';
import { ThresholdSheet } from './threshold-sheet';

export function PreferenceSwitches({ saved }: { saved: AlertPreferences }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { preferences, changePreferences, isSaving } = usePreferenceEditor(saved);
  const { everyPurchase, aboveAmountCents, declined } = preferences;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = (): void => setIsSheetVisible(true);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Section title={t('preferences.security')} footnote={t('preferences.securityFootnote')}>
        <RowGroup>
          <ListRow
            title={t('preferences.suspicious')}
            subtitle={t('preferences.suspiciousDescription')}
            leading={<IconCircle icon="shield-half" tone="warning" />}
            trailing={<Icon name="lock-closed" size={18} tone="muted" />}
          />
        </RowGroup>
      </Section>

      <Section title={t('preferences.optional')} footnote={t('preferences.footnote')}>
        <RowGroup>
          <SwitchRow
            title={t('preferences.everyPurchase')}
            subtitle={t('preferences.everyPurchaseDescription')}
            leading={<IconCircle icon="card" />}
            isOn={everyPurchase}
            disabled={!isOnline}
            onToggle={(isOn) => changePreferences({ everyPurchase: isOn })}
          />
          <SwitchRow
            title={t('preferences.aboveAmount')}
            subtitle={t(
              `preferences.${everyPurchase ? 'aboveAmountCovered' : 'aboveAmountDescription'}`,
            )}
            leading={<IconCircle icon="trending-up" />}
            isOn={everyPurchase || aboveAmountCents !== null}
            disabled={!isOnline || everyPurchase}
            onToggle={(isOn) =>
              isOn ? openSheet() : changePreferences({ aboveAmountCents: null })
            }
          />
          {aboveAmountCents !== null && !everyPurchase ? (
            <ListRow
              title={t('preferences.amountLabel')}
              leading={<IconCircle icon="pencil" tone="muted" />}
              value={formatMoney(aboveAmountCents)}
              disabled={!isOnline}
              onPress={openSheet}
            />
          ) : null}
          <SwitchRow
            title={t('preferences.declined')}
            subtitle={t('preferences.declinedDescription')}
            leading={<IconCircle icon="close-circle" tone="danger" />}
            isOn={declined}
            disabled={!isOnline}
            onToggle={(isOn) => changePreferences({ declined: isOn })}
          />
        </RowGroup>
        <RowGroup>
          <SwitchRow
            title={t('preferences.suspiciousOnly')}
            subtitle={t('preferences.suspiciousOnlyDescription')}
            leading={<IconCircle icon="moon" tone="muted" />}
            isOn={isSuspiciousOnly(preferences)}
            disabled={!isOnline}
            // Switching it off restores the default, which is declines alone.
            onToggle={(isOn) =>
              changePreferences({ everyPurchase: false, aboveAmountCents: null, declined: !isOn })
            }
          />
        </RowGroup>
      </Section>

      {isSheetVisible ? (
        <ThresholdSheet
          amountCents={aboveAmountCents}
          isSaving={isSaving}
          onSave={(cents) =>
            changePreferences({ aboveAmountCents: cents }, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
