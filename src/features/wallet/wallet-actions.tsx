import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { SupportCallButton } from '@/shared/ui/support-call-button';

import { useWalletProvisioner } from './wallet-queries';
import type { WalletState } from './wallet-state';

type WalletActionsProps = {
  state: WalletState;
  onStart(): void;
  unfreezeButton: ReactNode;
};

/** The buttons that lead out of each state. */
export function WalletActions({ state, onStart, unfreezeButton }: WalletActionsProps): ReactNode {
  const { t } = useTranslation(['wallet', 'common']);
  const navigation = useNavigation();
  const { vendor, Button: VendorButton } = useWalletProvisioner();
  const addLabel = t('actions.add', { wallet: t(`vendors.${vendor}`) });

  function renderWithSupport(label: string): ReactElement {
    return (
      <>
        <Button label={label} onPress={onStart} />
        <SupportCallButton variant="text" />
      </>
    );
  }

  switch (state) {
    case 'ready':
    case 'cancelled':
      return <VendorButton accessibilityLabel={addLabel} onPress={onStart} />;
    case 'offline':
      return <Button label={addLabel} variant="secondary" disabled onPress={onStart} />;
    case 'inProgress':
      return null;
    case 'failed':
      return renderWithSupport(t('common:actions.retry'));
    case 'needsActivation':
      // Only Google lets an app resume the activation. Apple's runs in the Wallet app.
      return vendor === 'google' ? renderWithSupport(t('actions.activate')) : <SupportCallButton />;
    case 'suspended':
      return <SupportCallButton />;
    case 'frozen':
    case 'frozenInWallet':
      return unfreezeButton;
    case 'added':
    case 'inWallet':
    case 'pending':
    case 'closed':
      return (
        <Button
          label={t('common:actions.done')}
          variant={state === 'added' ? 'primary' : 'secondary'}
          onPress={navigation.goBack}
        />
      );
  }
}
