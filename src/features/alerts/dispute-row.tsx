import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { useTheme } from '@/shared/theme/use-theme';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { useOpenTransactionAlert } from './alert-queries';

interface DisputeRowProps {
  cardId: string;
  transactionId: string;
}

/** "Don't recognize this?", a row for a `RowGroup`, which opens the transaction's alert. */
export function DisputeRow(transaction: DisputeRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useOpenTransactionAlert();

  function openAlert(): void {
    mutate(transaction, {
      onSuccess: ({ id }) => navigation.navigate('AlertReview', { alertId: id }),
      onError: showErrorToast,
    });
  }

  return (
    <ListRow
      title={t('dispute')}
      leading={<IconCircle icon="help-circle" tone="danger" size="sm" />}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.muted} /> : undefined}
      disabled={!isOnline || isPending}
      onPress={openAlert}
    />
  );
}
