import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCard } from '@/features/cards/card-queries';
import { useIsWalletSupported, useWalletStatus } from '@/features/wallet/wallet-queries';
import { WalletSummarySkeleton } from '@/features/wallet/wallet-summary';
import type { StackScreenProps } from '@/shared/routes/routes';
import { EmptyState } from '@/shared/ui/empty-state';
import { QueryView } from '@/shared/ui/query-view';
import { StackScreen } from '@/shared/ui/screen';

import { ProvisioningFlow } from './provisioning-flow';

export function WalletScreen({ navigation, route }: StackScreenProps<'Wallet'>): ReactElement {
  const { cardId } = route.params;
  const { t } = useTranslation(['wallet', 'cards', 'common']);
  const isSupported = useIsWalletSupported();
  const cardQuery = useCard(cardId);
  const statusQuery = useWalletStatus(cardId);

  if (cardQuery.data && statusQuery.data) {
    return (
      <ProvisioningFlow
        card={cardQuery.data}
        walletStatus={statusQuery.data}
        updatedAt={cardQuery.dataUpdatedAt}
      />
    );
  }

  // Card detail hides its entry in both cases, so only a link leads here.
  const unavailableKey =
    (isSupported === false && 'unsupported') || (cardQuery.data === null && 'cards:notFound');
  return (
    <StackScreen title={t('title')}>
      {unavailableKey ? (
        <EmptyState
          icon="wallet"
          tone="muted"
          title={t(`${unavailableKey}.title`)}
          message={t(`${unavailableKey}.message`)}
          action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryView<unknown>
          query={cardQuery.data ? statusQuery : cardQuery}
          skeleton={<WalletSummarySkeleton />}
        >
          {() => null}
        </QueryView>
      )}
    </StackScreen>
  );
}
