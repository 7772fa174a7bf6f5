import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCardName } from '@/shared/format/card-name';
import type { UpcomingCharge } from '@/shared/subscriptions/upcoming-charge';
import { ConfirmationSheet } from '@/shared/ui/confirmation-sheet';
import { ConnectivityBanner } from '@/shared/ui/connectivity-banner';
import { Surface } from '@/shared/ui/surface';
import { useIsOnline } from '@/shared/ui/use-is-online';

import type { Card } from './card-queries';
import { RecurringPolicy } from './recurring-policy';
import type { FreezeControl } from './use-freeze-control';

interface FreezeSheetProps {
  card: Card;
  freezeControl: FreezeControl;
  upcomingCharges: UpcomingCharge[] | undefined;
}

export function FreezeSheet({
  card,
  freezeControl,
  upcomingCharges,
}: FreezeSheetProps): ReactElement {
  const { t } = useTranslation('cards');
  const isOnline = useIsOnline();
  return (
    <ConfirmationSheet
      visible={freezeControl.isConfirming}
      icon="snow"
      variant="frozen"
      title={t('freeze.confirmTitle', { name: getCardName(card) })}
      message={t('freeze.confirmMessage', { last4: card.last4 })}
      confirmLabel={t('freeze.confirm')}
      disabled={!isOnline}
      onConfirm={freezeControl.freezeCard}
      onClose={freezeControl.cancelFreeze}
    >
      <Surface tone="warning">
        <RecurringPolicy card={card} upcomingCharges={upcomingCharges} />
      </Surface>
      {isOnline ? null : <ConnectivityBanner />}
    </ConfirmationSheet>
  );
}
