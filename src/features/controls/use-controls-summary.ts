import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/shared/format/text';
import type { SettingSummary } from '@/shared/ui/setting-summary';

import { useControls } from './control-queries';
import { useMerchantBlocks } from './merchant-block-queries';

/** `My region · 1 blocked`, counting categories, channels and merchants. */
export function useControlsSummary(cardId: string): SettingSummary | undefined {
  const { t } = useTranslation('controls');
  const controls = useControls(cardId).data;
  const merchantCount = useMerchantBlocks(cardId).data?.length ?? 0;
  if (!controls) return undefined;

  const { locationMode, positionSource, blockedCategories } = controls;
  if (locationMode === 'nearPhone' && !positionSource?.recordedAt) {
    return { text: t('nearPhone.noPosition'), tone: 'warning' };
  }
  const channelCount = Number(!controls.onlineAllowed) + Number(!controls.internationalAllowed);
  const count = blockedCategories.length + channelCount + merchantCount;
  return {
    text: joinDetails(
      t(`location.modes.${locationMode}`),
      count > 0 && t('blockedCount', { count }),
    ),
  };
}
