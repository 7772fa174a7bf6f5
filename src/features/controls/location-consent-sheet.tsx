import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { RowGroup } from '@/shared/ui/surface';

import { useLocationPermission, useRequestLocationPermission } from './position-queries';

const CONSENT_POINTS = [
  { key: 'rounded', icon: 'locate' },
  { key: 'deleted', icon: 'time' },
  { key: 'missing', icon: 'notifications' },
] as const;

interface LocationConsentSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Called once the user has consented and the phone has granted the permission. */
  onGranted: () => void;
  disabled: boolean;
}

/** Explains what is shared before the system prompt, or where to grant a denied permission. */
export function LocationConsentSheet({
  onGranted,
  disabled,
  ...sheetProps
}: LocationConsentSheetProps): ReactElement {
  const { t } = useTranslation(['controls', 'common']);
  const permission = useLocationPermission();
  const { mutate: requestPermission, isPending } = useRequestLocationPermission();

  if (permission?.foreground === 'denied') {
    return (
      <ConfirmationSheet
        {...sheetProps}
        icon="location-outline"
        title={t('consent.deniedTitle')}
        message={t('consent.deniedMessage')}
        confirmLabel={t('common:actions.openSettings')}
        cancelLabel={t('common:actions.notNow')}
        onConfirm={() => void openSettings()}
      />
    );
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon="navigate"
      title={t('consent.title')}
      message={t('consent.message')}
      confirmLabel={t('consent.confirm')}
      cancelLabel={t('common:actions.notNow')}
      loading={isPending}
      disabled={disabled}
      onConfirm={() =>
        requestPermission('foreground', {
          onSuccess({ foreground }) {
            if (foreground === 'granted') onGranted();
          },
        })
      }
    >
      <RowGroup>
        {CONSENT_POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`consent.points.${key}.title`)}
            subtitle={t(`consent.points.${key}.message`)}
            leading={<IconCircle icon={icon} size="sm" tone="muted" />}
          />
        ))}
      </RowGroup>
    </ConfirmationSheet>
  );
}
