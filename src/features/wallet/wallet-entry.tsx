import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api/api-client';
import type { WalletStatus } from '@/shared/platform/wallet';
import type { Tone } from '@/shared/theme/tokens';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';

import { useIsWalletSupported, useWalletProvisioner, useWalletStatus } from './wallet-queries';

const STATUS_TONES: Record<WalletStatus, Tone> = {
  notAdded: 'muted',
  pending: 'muted',
  needsActivation: 'warning',
  active: 'accent',
  suspended: 'danger',
};

/** The row of Card detail that opens the Wallet screen. */
export function WalletEntry({ card }: { card: Schemas['Card'] }): ReactElement | null {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const { vendor } = useWalletProvisioner();
  const isSupported = useIsWalletSupported();
  const { data: status = 'notAdded' } = useWalletStatus(card.id);
  if (!isSupported) {
    return null;
  }

  return (
    <ListRow
      title={t(`entry.${status}`)}
      subtitle={t(`vendors.${vendor}`)}
      leading={<IconCircle icon="wallet" tone={STATUS_TONES[status]} size="sm" />}
      onPress={() => navigation.navigate('Wallet', { cardId: card.id })}
    />
  );
}
