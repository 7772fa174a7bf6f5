import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeStep } from '@/features/auth/code-step';
import type { Card } from '@/features/cards/card-queries';
import { useFreezeControl } from '@/features/cards/use-freeze-control';
import { useProvisioning, useVerifyStepUpCode } from '@/features/wallet/use-provisioning';
import { WalletActions } from '@/features/wallet/wallet-actions';
import { getWalletState } from '@/features/wallet/wallet-state';
import { WalletSummary } from '@/features/wallet/wallet-summary';
import type { WalletStatus } from '@/shared/platform/wallet';
import { Button } from '@/shared/ui/button';
import { StackScreen } from '@/shared/ui/screen';
import { useIsOnline } from '@/shared/ui/use-is-online';

type ProvisioningFlowProps = { card: Card; walletStatus: WalletStatus; updatedAt: number };

function UnfreezeButton({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation('wallet');
  const { switchProps, isSaving } = useFreezeControl(card);
  return (
    <Button
      label={t('actions.unfreeze')}
      variant="frozen"
      loading={isSaving}
      disabled={switchProps.disabled}
      onPress={() => switchProps.onToggle(false)}
    />
  );
}

export function ProvisioningFlow(props: ProvisioningFlowProps): ReactElement {
  const { card, walletStatus, updatedAt } = props;
  const { t } = useTranslation('wallet');
  const isOnline = useIsOnline();
  const { attempt, startAttempt, resetAttempt } = useProvisioning(card.id);
  const verification = useVerifyStepUpCode();

  if (attempt.step === 'verification') {
    return (
      <CodeStep
        challengeId={attempt.challengeId}
        message={t('codeMessage')}
        verification={verification}
        onVerified={startAttempt}
        onChallengeExpired={resetAttempt}
      />
    );
  }

  const { step, error } = attempt;
  const state = getWalletState({ cardStatus: card.status, walletStatus, step, isOnline });
  return (
    <StackScreen
      title={t('title')}
      updatedAt={updatedAt}
      footer={
        <WalletActions
          state={state}
          onStart={startAttempt}
          unfreezeButton={<UnfreezeButton card={card} />}
        />
      }
    >
      <WalletSummary card={card} state={state} walletStatus={walletStatus} error={error} />
    </StackScreen>
  );
}
