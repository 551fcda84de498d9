export type PermissionName = 'microphone' | 'camera' | 'notifications';

/**
 * `undetermined` means that a request may show the system prompt. Android
 * reveals a permanent denial only in answer to a request.
 */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. */
  requestPermission(name: PermissionName): Promise<'granted' | 'denied'>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
