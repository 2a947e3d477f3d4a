import type {AudioRoute} from '@core/audio';
import type {
  AppNotification,
  IncomingCallAction,
  IncomingCallNotification,
  NotificationContent,
  NotificationPayload,
} from '@core/notifications';
import type {PermissionName, PermissionState} from '@core/permissions';
import type {VoiceState} from '@core/voice';

/** The localStorage key of the PreviewSettings JSON. A test may set any part of it before load. */
export const PREVIEW_SETTINGS_KEY = 'preview.settings';

export interface PreviewSettings {
  isAirplaneMode: boolean;
  permissions: Record<PermissionName, PermissionState>;
}

/** The state of the simulated device around the previewed app. */
export interface PreviewState extends PreviewSettings {
  /** Empty, and incomingCall null, without the notification permission. */
  notifications: AppNotification[];
  incomingCall: IncomingCallNotification | null;
  foregroundService: NotificationContent | null;
  activeTone: 'ringtone' | null;
  audioRoute: AudioRoute;
  voiceState: VoiceState;
  /** What the app handed to the operating system, oldest first. */
  systemRequests: SystemRequest[];
}

export interface SystemRequest {
  type: 'openSettings' | 'openUrl' | 'openPhoneDialer' | 'shareText';
  value: string;
}

export type PreviewCommand =
  | {type: 'publishState'}
  | {type: 'restart'}
  | {type: 'signIn'; email: string; password: string}
  | {type: 'setAirplaneMode'; isEnabled: boolean}
  | {type: 'setPermission'; name: PermissionName; status: PermissionState}
  | {type: 'pressNotification'; id: string}
  | {type: 'emitNotificationPress'; payload: NotificationPayload}
  | {type: 'pressCallAction'; action: IncomingCallAction['type']};

/** Posted by the embedding page to the preview's window. */
export interface PreviewCommandMessage {
  type: 'previewCommand';
  command: PreviewCommand;
}

/** Posted by the preview to the embedding page on load and after each change. */
export interface PreviewStateMessage {
  type: 'previewState';
  state: PreviewState;
}

/** Posted by the preview to the embedding page on load, sign-in and sign-out. */
export interface PreviewAccountMessage {
  type: 'previewAccount';
  email: string | null;
}

export interface PreviewControl {
  getState(): PreviewState;
  runCommand(command: PreviewCommand): void;
}

declare global {
  interface Window {
    /** The same API without postMessage, for Playwright. */
    previewControl: PreviewControl;
  }
}
