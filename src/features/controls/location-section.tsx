import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/shared/ui/section';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';

import type { LocationMode } from './control-change';
import type { ControlSectionProps } from './control-section-props';
import { LocationConsentSheet } from './location-consent-sheet';
import { NearPhoneNotice } from './near-phone-notice';
import { NearPhonePanel } from './near-phone-panel';
import { useLocationPermission } from './position-queries';
import { RegionPanel, type RegionPanelProps } from './region-panel';

const LOCATION_MODES: readonly LocationMode[] = ['anywhere', 'region', 'nearPhone'];

type LocationSectionProps = ControlSectionProps & Pick<RegionPanelProps, 'notices' | 'onAddNotice'>;

export function LocationSection({
  notices,
  onAddNotice,
  ...sectionProps
}: LocationSectionProps): ReactElement {
  const { controls, onChange, disabled } = sectionProps;
  const { locationMode } = controls;
  const { t } = useTranslation('controls');
  const isDenied = useLocationPermission()?.foreground === 'denied';
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const askForConsent = (): void => setIsConsentVisible(true);

  return (
    <Section
      title={t('location.title')}
      footnote={isDenied && locationMode !== 'nearPhone' ? t('location.unavailable') : undefined}
    >
      <SegmentedControl
        accessibilityLabel={t('location.title')}
        segments={LOCATION_MODES.map((mode) => ({
          value: mode,
          label: t(`location.modes.${mode}`),
        }))}
        value={locationMode}
        disabled={disabled}
        onChange={(mode) =>
          mode === 'nearPhone' ? askForConsent() : onChange({ locationMode: mode })
        }
      />
      {locationMode === 'anywhere' ? (
        <Surface className="p-4">
          <Text variant="footnote">{t('location.anywhere')}</Text>
        </Surface>
      ) : null}
      {locationMode === 'region' ? (
        <RegionPanel
          homeStates={controls.homeStates}
          notices={notices}
          disabled={disabled}
          onAddNotice={onAddNotice}
        />
      ) : null}
      {locationMode === 'nearPhone' ? (
        <>
          <NearPhonePanel {...sectionProps} />
          <NearPhoneNotice {...sectionProps} onUseThisPhone={askForConsent} />
        </>
      ) : null}
      <LocationConsentSheet
        visible={isConsentVisible}
        disabled={disabled}
        onClose={() => setIsConsentVisible(false)}
        onGranted={() => {
          setIsConsentVisible(false);
          onChange({ locationMode: 'nearPhone', useThisPhone: true });
        }}
      />
    </Section>
  );
}
