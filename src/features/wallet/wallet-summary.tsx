import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/shared/api/api-client';
import { useErrorMessage } from '@/shared/api/error-message';
import type { WalletStatus } from '@/shared/platform/wallet';
import type { IconName } from '@/shared/theme/icon-name';
import type { Tone } from '@/shared/theme/tokens';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { Notice } from '@/shared/ui/notice';
import { Skeleton, SkeletonRows } from '@/shared/ui/skeleton';
import { RowGroup } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { WalletIllustration } from './wallet-illustration';
import { useWalletProvisioner } from './wallet-queries';
import type { WalletState } from './wallet-state';

const TIP_ICONS = {
  pay: 'phone-portrait',
  privacy: 'shield-checkmark',
  controls: 'options',
} as const;

const APPEARANCES: Record<WalletState, { icon?: IconName; tone: Tone; hasTips?: boolean }> = {
  ready: { icon: 'add-circle', tone: 'accent', hasTips: true },
  inProgress: { tone: 'accent' },
  added: { icon: 'checkmark-circle', tone: 'accent', hasTips: true },
  inWallet: { icon: 'checkmark-circle', tone: 'accent', hasTips: true },
  pending: { icon: 'time', tone: 'muted' },
  needsActivation: { icon: 'key', tone: 'warning' },
  suspended: { icon: 'pause-circle', tone: 'danger' },
  cancelled: { icon: 'add-circle', tone: 'muted', hasTips: true },
  failed: { icon: 'alert-circle', tone: 'danger' },
  frozen: { icon: 'snow', tone: 'frozen' },
  frozenInWallet: { icon: 'snow', tone: 'frozen' },
  closed: { icon: 'close-circle', tone: 'muted' },
  offline: { icon: 'cloud-offline', tone: 'muted' },
};

type WalletSummaryProps = {
  card: Schemas['Card'];
  state: WalletState;
  walletStatus: WalletStatus;
  /** The refused request of a `failed` state, whose cause replaces the general message. */
  error: unknown;
};

/** What the card's state in this device's wallet is, and what it means. */
export function WalletSummary(props: WalletSummaryProps): ReactElement {
  const { card, state, walletStatus, error } = props;
  const { vendor } = useWalletProvisioner();
  const { t } = useTranslation('wallet');
  const getErrorMessage = useErrorMessage();
  const { icon, tone, hasTips } = APPEARANCES[state];
  const wallet = t(`vendors.${vendor}`);
  const title = t(`states.${state}.title`, { wallet });
  const message =
    state === 'failed' && error ? getErrorMessage(error) : t(`states.${state}.message`, { wallet });
  useAnnouncement(title);

  return (
    <>
      <View className="grow justify-center gap-2 pb-2">
        <WalletIllustration
          card={card}
          isInserted={walletStatus !== 'notAdded' || state === 'added'}
          icon={icon}
          tone={tone}
        />
        <Text variant="heading" role="heading" className="pt-3 text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-80 self-center text-center">
          {message}
        </Text>
      </View>
      {state === 'ready' && card.inWallet ? <Notice message={t('otherDevice')} /> : null}
      {hasTips ? (
        <RowGroup>
          {(['pay', 'privacy', 'controls'] as const).map((tip) => (
            <ListRow
              key={tip}
              title={t(`tips.${tip}.title`)}
              subtitle={t(`tips.${tip}.message`)}
              leading={<IconCircle icon={TIP_ICONS[tip]} size="sm" />}
            />
          ))}
        </RowGroup>
      ) : null}
    </>
  );
}

export function WalletSummarySkeleton(): ReactElement {
  return (
    <>
      <View className="items-center gap-3 py-10">
        <Skeleton className="mb-3 h-[204px] w-[252px] rounded-tile" />
        <Skeleton className="h-5 w-44 rounded-full" />
        <Skeleton className="h-3 w-64 rounded-full" />
      </View>
      <SkeletonRows />
    </>
  );
}
