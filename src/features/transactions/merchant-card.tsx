import * as WebBrowser from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/shared/format/text';
import { useAdapters } from '@/shared/platform/adapters';
import { IconCircle } from '@/shared/ui/icon-circle';
import { ListRow } from '@/shared/ui/list-row';
import { dialPhoneNumber } from '@/shared/ui/support-call-button';
import { RowGroup } from '@/shared/ui/surface';
import { showToast } from '@/shared/ui/toast';

import { parsePhoneNumber, parseWebsite } from './merchant-contact';
import type { TransactionDetail } from './transaction-queries';
import { useLocality } from './use-locality';

const MAP_HEIGHT = 150;

/** Where the purchase was made, and how to reach the merchant. */
export function MerchantCard({ transaction }: { transaction: TransactionDetail }): ReactElement {
  const { t } = useTranslation('transactions');
  const { map } = useAdapters();
  const { merchant, channel, city, lat, lng } = transaction;
  const isOnline = channel === 'online';
  const locality = useLocality(transaction);
  const address = isOnline ? null : merchant.address;
  const phoneNumber = parsePhoneNumber(merchant.phone);
  const website = parseWebsite(merchant.website);

  function openWebsite(url: string): void {
    WebBrowser.openBrowserAsync(url).catch(() => {
      showToast({ type: 'error', message: t('detail.websiteFailed', { url }) });
    });
  }

  return (
    <RowGroup>
      {/* An online merchant's coordinates are those of its office, so it gets no pin. */}
      {map.isAvailable && !isOnline && lat !== null && lng !== null ? (
        <map.PinMap
          coordinate={{ lat, lng }}
          height={MAP_HEIGHT}
          accessibilityLabel={t('detail.map', { name: merchant.name, locality })}
        />
      ) : null}
      {isOnline ? (
        <ListRow
          leading={<IconCircle icon="laptop-outline" tone="muted" size="sm" />}
          title={t('detail.onlinePurchase')}
          subtitle={t('detail.merchantLocation', { locality })}
        />
      ) : (
        <ListRow
          leading={<IconCircle icon="location" tone="muted" size="sm" />}
          title={address ?? locality}
          subtitle={address ? locality : !city && t('detail.noLocation')}
        />
      )}
      {phoneNumber ? (
        <ListRow
          leading={<IconCircle icon="call" tone="accent" size="sm" />}
          title={formatPhoneNumber(phoneNumber)}
          accessibilityLabel={t('detail.call', { phoneNumber: formatPhoneNumber(phoneNumber) })}
          onPress={() => dialPhoneNumber(phoneNumber)}
        />
      ) : null}
      {website ? (
        <ListRow
          leading={<IconCircle icon="globe-outline" tone="accent" size="sm" />}
          // Zero-width spaces let a long host wrap at a dot instead of inside a word.
          title={website.host.replaceAll('.', '\u200B.')}
          accessibilityLabel={t('detail.openWebsite', { host: website.host })}
          onPress={() => openWebsite(website.url)}
        />
      ) : null}
    </RowGroup>
  );
}
