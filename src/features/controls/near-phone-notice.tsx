import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, type ButtonProps } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';

import type { ControlSectionProps } from './control-section-props';
import { useLocationPermission, useRequestLocationPermission } from './position-queries';

type NoticeKind = 'noPhone' | 'otherPhone' | 'noPermission' | 'approximate' | 'foregroundOnly';

interface NearPhoneNoticeProps extends ControlSectionProps {
  onUseThisPhone: () => void;
}

/** Says what keeps `nearPhone` mode from working fully, and offers the fix. */
export function NearPhoneNotice({
  controls: { positionSource },
  onChange,
  onUseThisPhone,
  disabled,
}: NearPhoneNoticeProps): ReactElement | null {
  const { t } = useTranslation(['controls', 'common']);
  const permission = useLocationPermission();
  const { mutate: requestPermission } = useRequestLocationPermission();

  const settingsAction = {
    label: t('common:actions.openSettings'),
    onPress: () => void openSettings(),
  };
  const regionAction = {
    label: t('nearPhone.useRegion'),
    disabled,
    onPress: () => onChange({ locationMode: 'region' }),
  };
  const thisPhoneAction = { label: t('nearPhone.useThisPhone'), disabled, onPress: onUseThisPhone };

  function getPermissionAction(scope: 'foreground' | 'background'): ButtonProps {
    return permission?.[scope] === 'denied'
      ? settingsAction
      : { label: t(`nearPhone.allow.${scope}`), onPress: () => requestPermission(scope) };
  }

  function renderNotice(kind: NoticeKind, ...actions: ButtonProps[]): ReactElement {
    return (
      <Notice
        tone={kind === 'otherPhone' || kind === 'approximate' ? 'muted' : 'warning'}
        title={t(`nearPhone.notices.${kind}.title`)}
        message={t(`nearPhone.notices.${kind}.message`)}
      >
        <ButtonRow>
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" size="sm" className="grow" {...action} />
          ))}
        </ButtonRow>
      </Notice>
    );
  }

  if (!positionSource) return renderNotice('noPhone', thisPhoneAction, regionAction);
  if (!positionSource.isThisPhone) return renderNotice('otherPhone', thisPhoneAction);
  if (!permission) return null;
  if (permission.foreground !== 'granted') {
    return renderNotice('noPermission', getPermissionAction('foreground'), regionAction);
  }
  return (
    <>
      {permission.background === 'granted'
        ? null
        : renderNotice('foregroundOnly', getPermissionAction('background'))}
      {permission.isApproximate ? renderNotice('approximate', settingsAction) : null}
    </>
  );
}
