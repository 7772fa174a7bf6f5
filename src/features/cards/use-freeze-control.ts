import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';
import { getCardName } from '@/shared/format/card-name';
import { showToast } from '@/shared/ui/toast';
import { useIsOnline } from '@/shared/ui/use-is-online';

import type { Card } from './card-queries';
import { useFreezeProgress, useSetCardFrozen } from './freeze-queries';

export interface FreezeControl {
  /** Props of the switch. While a change is being saved, it shows the requested position. */
  switchProps: { isOn: boolean; disabled: boolean; onToggle: (isOn: boolean) => void };
  isSaving: boolean;
  isConfirming: boolean;
  /** True while the last freeze request has failed and the card is still active. */
  hasFreezeFailed: boolean;
  freezeCard: () => void;
  cancelFreeze: () => void;
}

/** The state of one freeze switch. Freezing needs confirmation; unfreezing applies at once. */
export function useFreezeControl(card: Card): FreezeControl {
  const { t } = useTranslation('cards');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const mutation = useSetCardFrozen();
  const [isConfirming, setIsConfirming] = useState(false);
  const { pendingFrozen, hasFreezeFailed } = useFreezeProgress(card);
  const isSaving = pendingFrozen !== undefined;

  // Awaited here because `mutate` drops its callbacks when the screen unmounts.
  async function saveFrozen(frozen: boolean): Promise<void> {
    const name = getCardName(card);
    setIsConfirming(false);
    try {
      await mutation.mutateAsync({ cardId: card.id, frozen });
      showToast({
        type: 'success',
        message: t(frozen ? 'freeze.frozen' : 'freeze.unfrozen', { name }),
      });
    } catch (error) {
      const outcome = t(frozen ? 'freeze.freezeFailed' : 'freeze.unfreezeFailed', { name });
      showToast({ type: 'error', message: `${outcome} ${getErrorMessage(error)}` });
    }
  }

  return {
    switchProps: {
      isOn: pendingFrozen ?? card.status === 'frozen',
      disabled: !isOnline || isSaving || card.status === 'closed',
      onToggle: (isOn) => (isOn ? setIsConfirming(true) : void saveFrozen(false)),
    },
    isSaving,
    isConfirming: isConfirming && card.status === 'active',
    hasFreezeFailed,
    freezeCard: () => void saveFrozen(true),
    cancelFreeze: () => setIsConfirming(false),
  };
}
