import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { useTheme } from '@/shared/theme/use-theme';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { showToast } from '@/shared/ui/toast';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { type RecurringItem, useUpdateRecurringMerchant } from './recurring-queries';

interface IgnoreMerchantRowProps {
  item: RecurringItem;
  onSaved: () => void;
}

/** Ignores the merchant, with an undo in the toast, or shows an ignored one again. */
export function IgnoreMerchantRow({ item, onSaved }: IgnoreMerchantRowProps): ReactElement {
  const { t } = useTranslation(['recurring', 'common']);
  const { colors } = useTheme();
  const showErrorToast = useErrorToast();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending } = useUpdateRecurringMerchant();
  const { cardId, merchantId, merchant } = item;

  // `mutateAsync` also settles for the undo, which runs after this row has unmounted.
  const saveIgnored = (ignored: boolean): Promise<unknown> =>
    mutateAsync({ cardId, merchantId, ignored });

  function reportSaved(): void {
    onSaved();
    showToast({
      type: 'success',
      message: t(item.ignored ? 'unignore.done' : 'ignore.done', { name: merchant.name }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void saveIgnored(item.ignored).catch(showErrorToast),
      },
    });
  }

  const action = item.ignored ? 'unignore' : 'ignore';
  return (
    <ListRow
      leading={<IconCircle size="sm" tone="muted" icon={item.ignored ? 'eye' : 'eye-off'} />}
      title={t(`${action}.title`)}
      subtitle={t(`${action}.subtitle`)}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.muted} /> : null}
      disabled={!isOnline || isPending}
      onPress={() => void saveIgnored(!item.ignored).then(reportSaved, showErrorToast)}
    />
  );
}
