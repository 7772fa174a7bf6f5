import { useProfileLocale } from '@/shared/profile/profile-queries';

/** Runs the app-wide hooks while the session is unlocked. They may call `useNavigation`. */
export function SessionEffects(): null {
  useProfileLocale();
  return null;
}
