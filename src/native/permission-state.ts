import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/shared/platform/permission';

/** Uses `canAskAgain`, because Android reports `denied` for a permission that it can still ask. */
export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
