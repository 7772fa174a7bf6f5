import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { SupportCallButton } from '@/shared/ui/support-call-button';

import type { Card } from './card-queries';
import type { FreezeControl } from './use-freeze-control';

interface FreezeProblemNoticeProps {
  card: Card;
  freezeControl: FreezeControl;
}

/** Offers the support line when the server or the processor has not confirmed a freeze. */
export function FreezeProblemNotice({
  card,
  freezeControl,
}: FreezeProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation(['cards', 'common']);

  if (freezeControl.hasFreezeFailed) {
    return (
      <Notice tone="danger" title={t('freeze.failedTitle')} message={t('freeze.failedMessage')}>
        <ButtonRow>
          <SupportCallButton size="sm" variant="primary" className="grow" />
          <Button
            size="sm"
            variant="secondary"
            className="grow"
            label={t('common:actions.retry')}
            loading={freezeControl.isSaving}
            disabled={freezeControl.switchProps.disabled}
            onPress={freezeControl.freezeCard}
          />
        </ButtonRow>
      </Notice>
    );
  }

  if (card.freezeConfirmation === 'overdue') {
    return (
      <Notice tone="warning" title={t('freeze.overdueTitle')} message={t('freeze.overdueMessage')}>
        <SupportCallButton size="sm" />
      </Notice>
    );
  }

  return null;
}
