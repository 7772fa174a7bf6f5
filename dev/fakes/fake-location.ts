import {
  type Coordinate,
  type LocationPermission,
  type LocationProvider,
  roundPosition,
} from '@/shared/platform/location';

import type { PresetOutcome, SystemDialogs } from './system-dialogs';

const PORTLAND: Coordinate = { lat: 45.518_93, lng: -122.679_31 };
const PRECISE_ACCURACY_METERS = 20;
const APPROXIMATE_ACCURACY_METERS = 3000;

type ForegroundOutcome = 'precise' | 'approximate' | 'denied';
type BackgroundOutcome = 'granted' | 'denied';

export type FakeLocation = LocationProvider & {
  permission: LocationPermission;
  foregroundOutcome: PresetOutcome<ForegroundOutcome>;
  backgroundOutcome: PresetOutcome<BackgroundOutcome>;
  /** Null is a device without a position fix. */
  coordinate: Coordinate | null;
  /** Set while background updates are running. */
  backgroundCredential: string | null;
};

export function createFakeLocation(dialogs: SystemDialogs, isInteractive: boolean): FakeLocation {
  const fake: FakeLocation = {
    permission: { foreground: 'undetermined', background: 'undetermined', isApproximate: false },
    foregroundOutcome: isInteractive ? 'ask' : 'precise',
    backgroundOutcome: isInteractive ? 'ask' : 'granted',
    coordinate: PORTLAND,
    backgroundCredential: null,
    getPermission: async () => fake.permission,
    async requestForegroundPermission() {
      if (fake.permission.foreground === 'undetermined') {
        const outcome = await dialogs.selectOutcome<ForegroundOutcome>(fake.foregroundOutcome, {
          icon: 'location',
          title: 'Location permission',
          message: 'Allow Alder to use your location? This phone is in downtown Portland.',
          options: [
            { label: 'Allow precise location', outcome: 'precise' },
            { label: 'Allow approximate location', outcome: 'approximate' },
            { label: 'Deny location', outcome: 'denied' },
          ],
        });
        fake.permission = {
          ...fake.permission,
          foreground: outcome === 'denied' ? 'denied' : 'granted',
          isApproximate: outcome === 'approximate',
        };
      }
      return fake.permission;
    },
    async requestBackgroundPermission() {
      const { foreground, background } = fake.permission;
      if (foreground === 'granted' && background === 'undetermined') {
        const outcome = await dialogs.selectOutcome<BackgroundOutcome>(fake.backgroundOutcome, {
          icon: 'navigate',
          title: 'Background location',
          message: 'Allow Alder to use your location when you are not using the app?',
          options: [
            { label: 'Always allow', outcome: 'granted' },
            { label: 'Only while using the app', outcome: 'denied' },
          ],
        });
        fake.permission = { ...fake.permission, background: outcome };
      }
      return fake.permission;
    },
    async getCurrentPosition() {
      const { foreground, isApproximate } = fake.permission;
      if (foreground !== 'granted' || fake.coordinate === null) {
        return null;
      }
      return roundPosition(
        fake.coordinate,
        isApproximate ? APPROXIMATE_ACCURACY_METERS : PRECISE_ACCURACY_METERS,
      );
    },
    async startBackgroundUpdates(credential) {
      const { background } = fake.permission;
      if (background !== 'granted') {
        throw new Error(`Background updates require the background permission, got ${background}`);
      }
      fake.backgroundCredential = credential;
    },
    async stopBackgroundUpdates() {
      fake.backgroundCredential = null;
    },
    hasBackgroundUpdates: async () => fake.backgroundCredential !== null,
  };
  return fake;
}
