import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '@/features/cards/card-queries';
import { WalletEntry } from '@/features/wallet/wallet-entry';
import { useIsWalletSupported } from '@/features/wallet/wallet-queries';
import type { IconName } from '@/shared/theme/icon-name';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { RowGroup } from '@/shared/ui/surface';

interface EntryRowProps {
  name: 'transactions' | 'insights' | 'recurring' | 'cardCheck';
  icon: IconName;
  onPress: () => void;
}

function EntryRow({ name, icon, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation('cards');
  const title = t(`entries.${name}`);
  return (
    <ListRow
      title={title}
      accessibilityLabel={title}
      leading={<IconCircle icon={icon} tone="muted" size="sm" />}
      onPress={onPress}
    />
  );
}

/** A closed card keeps its history, and the merchants that need its replacement's number. */
export function EntryRows({ card }: { card: Card }): ReactElement {
  const { navigate } = useNavigation();
  const isWalletSupported = useIsWalletSupported();
  const isOpen = card.status !== 'closed';
  const params = { cardId: card.id };

  return (
    <RowGroup>
      <EntryRow
        name="transactions"
        icon="receipt"
        onPress={() => navigate('TransactionList', { filter: params })}
      />
      <EntryRow name="insights" icon="pie-chart" onPress={() => navigate('CardInsights', params)} />
      {isOpen ? (
        <EntryRow
          name="cardCheck"
          icon="help-circle"
          onPress={() => navigate('CardCheck', params)}
        />
      ) : (
        <EntryRow name="recurring" icon="repeat" onPress={() => navigate('Recurring', params)} />
      )}
      {isOpen && isWalletSupported ? <WalletEntry card={card} /> : null}
    </RowGroup>
  );
}
