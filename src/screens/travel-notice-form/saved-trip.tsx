import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemedy } from '@/features/card-check/use-remedy';
import { useChangeControls, useControls } from '@/features/controls/control-queries';
import { TravelNoticeTile } from '@/features/travel/travel-notice-tile';
import type { TravelNotice } from '@/features/travel/travel-queries';
import { TripCheck } from '@/features/travel/trip-check';
import { Button } from '@/shared/ui/button';
import { playHaptic } from '@/shared/ui/haptics';
import { Notice } from '@/shared/ui/notice';
import { StackScreen } from '@/shared/ui/screen';
import { showToast } from '@/shared/ui/toast';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useIsOnline } from '@/shared/ui/use-is-online';

/** A notice does not widen `nearPhone` mode, and the phone may have no data on the trip. */
function RegionOffer({ cardId }: { cardId: string }): ReactElement | null {
  const { t } = useTranslation(['travel', 'controls']);
  const isOnline = useIsOnline();
  const isNearPhone = useControls(cardId).data?.locationMode === 'nearPhone';
  const { mutate: changeControls, isPending } = useChangeControls(cardId);
  if (!isNearPhone && !isPending) return null;

  return (
    <Notice tone="warning" title={t('check.nearPhoneTitle')} message={t('check.nearPhoneMessage')}>
      <Button
        label={t('controls:nearPhone.useRegion')}
        variant="secondary"
        size="sm"
        loading={isPending}
        disabled={!isOnline}
        onPress={() =>
          changeControls(
            { locationMode: 'region' },
            { onSuccess: () => showToast({ type: 'success', message: t('check.regionChosen') }) },
          )
        }
      />
    </Notice>
  );
}

/** Confirms a saved notice and says what would still be declined on the trip. */
export function SavedTrip({ notice }: { notice: TravelNotice }): ReactElement {
  const { t } = useTranslation(['travel', 'common']);
  const navigation = useNavigation();
  const getRemedy = useRemedy(notice.cardId);
  useAnnouncement(t('check.saved'));
  useEffect(() => playHaptic('success'), []);

  return (
    <StackScreen
      title={t('check.saved')}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <TravelNoticeTile notice={notice} />
      <RegionOffer cardId={notice.cardId} />
      <TripCheck notice={notice} onResolve={(violation) => getRemedy(violation).onPress()} />
    </StackScreen>
  );
}
