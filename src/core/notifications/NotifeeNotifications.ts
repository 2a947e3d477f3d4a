import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
  type EventDetail,
  type NotificationAndroid,
} from '@notifee/react-native';
import {escape} from 'es-toolkit';
import {AppState, Platform} from 'react-native';

import {BufferedEmitter, type Listener} from '@core/observable';
import type {Permissions} from '@core/permissions';
import {SerialQueue} from '@core/serialQueue';

import type {
  AppNotification,
  IncomingCallAction,
  IncomingCallNotification,
  NotificationContent,
  NotificationPayload,
  Notifications,
} from './Notifications';

/** Each is both a notification id and a channel or category id. */
const INCOMING_CALL_ID = 'incomingCall';
const FOREGROUND_SERVICE_ID = 'foregroundService';

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default', launchActivity: 'default'},
};

/**
 * The only module that imports Notifee. Construct it once while the entry module loads, because
 * Android delivers background events without mounting the app.
 */
export class NotifeeNotifications implements Notifications {
  private readonly presses = new BufferedEmitter<NotificationPayload>();
  private readonly callActions = new BufferedEmitter<IncomingCallAction>();
  /** Prevents a cancellation from overtaking the display that it cancels. */
  private readonly queue = new SerialQueue();
  private deferredCall: {notification: IncomingCallNotification; expiresAt: number} | null = null;
  private serviceContent: NotificationContent | null = null;
  /** Null while the foreground service is stopped. */
  private serviceTypes: AndroidForegroundServiceType[] | null = null;
  private finishServiceTask: (() => void) | null = null;
  private lastPressedDisplayId: unknown;

  constructor(private readonly permissions: Permissions) {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
    notifee.registerForegroundService(() => this.runServiceTask());
    void notifee.getInitialNotification().then(press => press && this.handlePress(press));
    AppState.addEventListener('change', state => {
      void this.queue.runTask(() =>
        state === 'active' ? this.displayForegroundService() : this.displayDeferredCall(),
      );
    });
  }

  showNotification({id, channelId, payload, ...content}: AppNotification) {
    return this.queue.runTask(async () => {
      await notifee.createChannel({
        id: channelId,
        name: content.channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        ...buildNotification(id, content, payload),
        android: {...ANDROID_DEFAULTS, channelId},
        ios: {sound: 'default', threadId: channelId},
      });
    });
  }

  cancelNotification(id: string) {
    return this.queue.runTask(() => notifee.cancelNotification(id));
  }

  cancelAllNotifications() {
    this.deferredCall = null;
    return this.queue.runTask(() => notifee.cancelAllNotifications());
  }

  subscribeToPresses(listener: Listener<NotificationPayload>) {
    return this.presses.subscribe(listener);
  }

  showIncomingCall(notification: IncomingCallNotification) {
    this.deferredCall = {notification, expiresAt: Date.now() + notification.timeoutMs};
    return this.queue.runTask(() => this.displayDeferredCall());
  }

  cancelIncomingCall() {
    this.deferredCall = null;
    return this.cancelNotification(INCOMING_CALL_ID);
  }

  subscribeToCallActions(listener: Listener<IncomingCallAction>) {
    return this.callActions.subscribe(listener);
  }

  startForegroundService(content: NotificationContent) {
    this.serviceContent = content;
    return this.queue.runTask(() => this.displayForegroundService());
  }

  stopForegroundService() {
    this.serviceContent = null;
    return this.queue.runTask(async () => {
      if (this.serviceTypes) {
        this.serviceTypes = null;
        this.finishServiceTask?.();
        await notifee.stopForegroundService();
      }
    });
  }

  private async displayDeferredCall(): Promise<void> {
    if (!this.deferredCall || isAppActive()) {
      return;
    }
    const {notification, expiresAt} = this.deferredCall;
    this.deferredCall = null;
    const timeoutMs = expiresAt - Date.now();
    if (timeoutMs > 0) {
      await displayIncomingCall({...notification, timeoutMs});
    }
  }

  private async displayForegroundService(): Promise<void> {
    const content = this.serviceContent;
    if (Platform.OS !== 'android' || !content) {
      return;
    }
    // Android kills an app that starts the service, or changes its types, in the background.
    if (isAppActive()) {
      this.serviceTypes = await getServiceTypes(this.permissions);
    }
    if (this.serviceTypes) {
      await displayServiceNotification(content, this.serviceTypes);
    }
  }

  /** React Native runs timers in the background for as long as this promise is pending. */
  private runServiceTask(): Promise<void> {
    return new Promise(resolve => {
      this.finishServiceTask = resolve;
      if (!this.serviceTypes) {
        resolve();
      }
    });
  }

  private handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      this.handlePress(detail);
    }
  }

  private handlePress({notification, pressAction}: EventDetail): void {
    // A cold start can report one press both as an event and as the initial notification.
    if (!notification?.data || notification.data.displayId === this.lastPressedDisplayId) {
      return;
    }
    const payload = JSON.parse(String(notification.data.payload));
    if (pressAction?.id === 'answer' || pressAction?.id === 'decline') {
      this.lastPressedDisplayId = notification.data.displayId;
      this.callActions.emit({...payload, type: pressAction.id});
    } else if (notification.id !== INCOMING_CALL_ID && notification.id !== FOREGROUND_SERVICE_ID) {
      this.lastPressedDisplayId = notification.data.displayId;
      this.presses.emit(payload);
    }
  }
}

async function displayIncomingCall(call: IncomingCallNotification): Promise<void> {
  const {callId, offerId, answerLabel, declineLabel} = call;
  await notifee.createChannel({
    id: INCOMING_CALL_ID,
    name: call.channelName,
    importance: AndroidImportance.HIGH,
    vibration: false,
  });
  await notifee.setNotificationCategories([
    {
      id: INCOMING_CALL_ID,
      actions: [
        {id: 'answer', title: answerLabel, foreground: true},
        {id: 'decline', title: declineLabel, destructive: true},
      ],
    },
  ]);
  await notifee.displayNotification({
    ...buildNotification(INCOMING_CALL_ID, call, {callId, offerId}),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: INCOMING_CALL_ID,
      category: AndroidCategory.CALL,
      importance: AndroidImportance.HIGH,
      ongoing: true,
      autoCancel: false,
      lightUpScreen: true,
      timeoutAfter: call.timeoutMs,
      fullScreenAction: {id: 'default', launchActivity: 'default'},
      actions: [
        {title: declineLabel, pressAction: {id: 'decline'}},
        {title: answerLabel, pressAction: {id: 'answer', launchActivity: 'default'}},
      ],
    },
    // The ringtone's audio category is silent in the background on iOS.
    ios: {categoryId: INCOMING_CALL_ID, sound: 'default'},
  });
}

async function displayServiceNotification(
  content: NotificationContent,
  foregroundServiceTypes: AndroidForegroundServiceType[],
): Promise<void> {
  await notifee.createChannel({
    id: FOREGROUND_SERVICE_ID,
    name: content.channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification({
    ...buildNotification(FOREGROUND_SERVICE_ID, content, {}),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: FOREGROUND_SERVICE_ID,
      asForegroundService: true,
      foregroundServiceTypes,
      ongoing: true,
    },
  });
}

/** Android 14 throws a SecurityException for the microphone type without that permission. */
async function getServiceTypes(permissions: Permissions): Promise<AndroidForegroundServiceType[]> {
  const serviceTypes = [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE];
  if ((await permissions.getStatus('microphone')) === 'granted') {
    serviceTypes.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
  }
  return serviceTypes;
}

function buildNotification(id: string, content: NotificationContent, payload: NotificationPayload) {
  return {
    id,
    title: encodeText(content.title),
    body: encodeText(content.body),
    data: {displayId: `${id}:${Date.now()}`, payload: JSON.stringify(payload)},
  };
}

/** Notifee parses title and body as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}
