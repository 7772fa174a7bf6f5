/**
 * `undetermined` means that a request shows the system prompt. `denied` means that it does not:
 * only the system settings (`Linking.openSettings`) can grant the permission.
 */
export type PermissionState = 'undetermined' | 'granted' | 'denied';
