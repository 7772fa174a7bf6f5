import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/shared/api/error-message';
import { getCardName } from '@/shared/format/card-name';
import { showToast } from '@/shared/ui/toast';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { useSetCardFrozen, type Card } from './card-queries';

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
  const [hasFreezeFailed, setHasFreezeFailed] = useState(false);
  if (hasFreezeFailed && card.status !== 'active') setHasFreezeFailed(false);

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
      setHasFreezeFailed(frozen);
      const outcome = t(frozen ? 'freeze.freezeFailed' : 'freeze.unfreezeFailed', { name });
      showToast({ type: 'error', message: `${outcome} ${getErrorMessage(error)}` });
    }
  }

  return {
    switchProps: {
      isOn: mutation.isPending ? mutation.variables.frozen : card.status === 'frozen',
      disabled: !isOnline || mutation.isPending || card.status === 'closed',
      onToggle: (isOn) => (isOn ? setIsConfirming(true) : void saveFrozen(false)),
    },
    isSaving: mutation.isPending,
    isConfirming: isConfirming && card.status === 'active',
    hasFreezeFailed,
    freezeCard: () => void saveFrozen(true),
    cancelFreeze: () => setIsConfirming(false),
  };
}
