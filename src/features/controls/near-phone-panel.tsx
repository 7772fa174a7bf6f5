import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { useFormatters } from '@/shared/format/use-formatters';
import { IconButton } from '@/shared/ui/icon-button';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { showToast } from '@/shared/ui/toast';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

import { type ControlSet, DEFAULT_RADIUS_KM } from './control-change';
import type { ControlSectionProps } from './control-section-props';
import { useIsSharingPosition, useLocationPermission, useSharePosition } from './position-queries';
import { RadiusIllustration } from './radius-illustration';
import { RadiusSheet } from './radius-sheet';

interface PositionRowProps {
  source: NonNullable<ControlSet['positionSource']>;
  disabled: boolean;
}

function PositionRow({ source, disabled }: PositionRowProps): ReactElement {
  const { isThisPhone, deviceName, recordedAt } = source;
  const { t } = useTranslation('controls');
  const { formatDateTime } = useFormatters();
  const showErrorToast = useErrorToast();
  const { mutate: sharePosition } = useSharePosition();
  const isLocating = useIsSharingPosition() && isThisPhone;
  const canLocate = useLocationPermission()?.foreground === 'granted' && isThisPhone;
  const isMissing = recordedAt === null && !isLocating;
  const status = recordedAt
    ? t('nearPhone.updatedAt', { time: formatDateTime(recordedAt) })
    : t('nearPhone.noPosition');

  function updatePosition(): void {
    sharePosition(undefined, {
      onError: showErrorToast,
      onSuccess: (isStored) =>
        showToast(
          isStored
            ? { type: 'success', message: t('nearPhone.updated') }
            : { type: 'error', message: t('nearPhone.updateFailed') },
        ),
    });
  }

  return (
    <ListRow
      title={isThisPhone ? t('nearPhone.thisPhone') : (deviceName ?? t('nearPhone.otherPhone'))}
      subtitle={isLocating ? t('nearPhone.locating') : status}
      subtitleTone={isMissing ? 'warning' : undefined}
      leading={<IconCircle icon="navigate" size="sm" tone={isMissing ? 'warning' : 'accent'} />}
      trailing={
        canLocate ? (
          <IconButton
            icon="refresh"
            accessibilityLabel={t('nearPhone.update')}
            disabled={disabled || isLocating}
            onPress={updatePosition}
          />
        ) : null
      }
    />
  );
}

export function NearPhonePanel({
  controls,
  onChange,
  disabled,
}: ControlSectionProps): ReactElement {
  const { t } = useTranslation('controls');
  const { formatDistance } = useFormatters();
  const isStacked = useStackedLayout();
  const [isRadiusSheetVisible, setIsRadiusSheetVisible] = useState(false);
  const radiusKm = controls.radiusKm ?? DEFAULT_RADIUS_KM;

  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-4 p-4">
          {isStacked ? null : <RadiusIllustration radiusKm={radiusKm} size={80} />}
          <Text variant="footnote" className="flex-1">
            {t('location.nearPhone')}
          </Text>
        </View>
        <ListRow
          title={t('radius.title')}
          value={formatDistance(radiusKm)}
          leading={<IconCircle icon="locate" size="sm" />}
          disabled={disabled}
          onPress={() => setIsRadiusSheetVisible(true)}
        />
        {controls.positionSource ? (
          <PositionRow source={controls.positionSource} disabled={disabled} />
        ) : null}
      </RowGroup>
      {isRadiusSheetVisible ? (
        <RadiusSheet
          radiusKm={radiusKm}
          disabled={disabled}
          onClose={() => setIsRadiusSheetVisible(false)}
          onSave={(newRadiusKm) => {
            setIsRadiusSheetVisible(false);
            onChange({ radiusKm: newRadiusKm });
          }}
        />
      ) : null}
    </>
  );
}
