import type {Listener, Unsubscribe} from '@core/observable';

export type NotificationPayload = Record<string, string>;

/** Every field is translated text. */
export interface NotificationContent {
  title: string;
  body: string;
  /** Names the channel in Android's notification settings. */
  channelName: string;
}

export interface AppNotification extends NotificationContent {
  /** A notification replaces the displayed one with the same id. */
  id: string;
  /** The Android channel, created on first use. */
  channelId: string;
  /** Passed to subscribeToPresses listeners. */
  payload: NotificationPayload;
}

export interface IncomingCallNotification extends NotificationContent {
  callId: string;
  offerId: string;
  answerLabel: string;
  declineLabel: string;
  /** Android removes the notification after this delay, even if the process has died. */
  timeoutMs: number;
}

export interface IncomingCallAction {
  type: 'answer' | 'decline';
  callId: string;
  offerId: string;
}

/** Events that occur without a listener, as on a cold start, go to the next subscriber. */
export interface Notifications {
  showNotification(notification: AppNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes everything except the foreground service's notification. */
  cancelAllNotifications(): Promise<void>;
  subscribeToPresses(listener: Listener<NotificationPayload>): Unsubscribe;

  /**
   * Wakes the screen and offers Answer and Decline. It is deferred while the app is in the
   * foreground. CallAudio plays the ringtone.
   */
  showIncomingCall(notification: IncomingCallNotification): Promise<void>;
  cancelIncomingCall(): Promise<void>;
  subscribeToCallActions(listener: Listener<IncomingCallAction>): Unsubscribe;

  /**
   * Keeps timers, listeners and the microphone running in the background on Android; no effect on
   * iOS. The start is deferred while the app is in the background. Later calls update the text.
   */
  startForegroundService(content: NotificationContent): Promise<void>;
  /** Idempotent. */
  stopForegroundService(): Promise<void>;
}
