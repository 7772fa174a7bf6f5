import { usePushNotifications } from '@/features/alerts/use-push-notifications';
import { usePositionUpdates } from '@/features/controls/use-position-updates';
import { useLiveUpdates } from '@/features/live-updates/use-live-updates';
import { useDateUpdates } from '@/shared/format/current-date';
import { useProfileLocale } from '@/shared/profile/profile-queries';

/** Runs the app-wide hooks while the session is unlocked. They may call `useNavigation`. */
export function SessionEffects(): null {
  useProfileLocale();
  useDateUpdates();
  useLiveUpdates();
  usePushNotifications();
  usePositionUpdates();
  return null;
}
