import type {Unsubscribe} from '@core/observable';

export type PermissionName = 'microphone' | 'notifications';

/**
 * - requestable: requestPermission may show the system prompt.
 * - blocked: only the system settings can grant it.
 */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  /** On Android, `blocked` is known only after requestPermission has run in this process. */
  getStatus(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  openSettings(name: PermissionName): Promise<void>;
  /** Calls listener when a status may have changed, such as on return from the settings. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
