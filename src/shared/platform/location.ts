import type { PermissionState } from './permission';

export type Coordinate = {
  lat: number;
  lng: number;
};

/** The body of `PUT /me/position`. The coordinate is rounded to two decimals (about 1 km). */
export type RoundedPosition = Coordinate & {
  accuracyMeters: number;
};

export type LocationPermission = {
  foreground: PermissionState;
  background: PermissionState;
  /** The user granted only approximate location, which is accurate to a few kilometres. */
  isApproximate: boolean;
};

export type LocationProvider = {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  /** Requires the foreground permission. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Resolves to null when the device has no position: no permission, services off or no fix. */
  getCurrentPosition(): Promise<RoundedPosition | null>;
  /**
   * Uploads the rounded position while the app is in the background, authenticated by the
   * `credential` from `POST /me/location-credential`. Requires the background permission. The
   * updates stop by themselves once the server rejects the credential.
   */
  startBackgroundUpdates(credential: string): Promise<void>;
  /** Also deletes the credential. Does nothing when the updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
  hasBackgroundUpdates(): Promise<boolean>;
};

export function roundPosition({ lat, lng }: Coordinate, accuracyMeters: number): RoundedPosition {
  return {
    lat: Math.round(lat * 100) / 100,
    lng: Math.round(lng * 100) / 100,
    accuracyMeters: Math.ceil(accuracyMeters),
  };
}
