import type {
  AppNotification,
  IncomingCallAction,
  IncomingCallNotification,
  NotificationContent,
  NotificationPayload,
  Notifications,
} from '@core/notifications';
import {BufferedEmitter, Emitter, type Listener} from '@core/observable';

/** Records what the notification tray would display. */
export class FakeNotifications implements Notifications {
  displayed: AppNotification[] = [];
  incomingCall: IncomingCallNotification | null = null;
  foregroundService: NotificationContent | null = null;
  readonly changes = new Emitter();
  readonly presses = new BufferedEmitter<NotificationPayload>();

  private readonly callActions = new BufferedEmitter<IncomingCallAction>();

  async showNotification(notification: AppNotification) {
    this.displayed = [...this.displayed.filter(({id}) => id !== notification.id), notification];
    this.changes.emit();
  }

  async cancelNotification(notificationId: string) {
    this.displayed = this.displayed.filter(({id}) => id !== notificationId);
    this.changes.emit();
  }

  async cancelAllNotifications() {
    this.displayed = [];
    await this.cancelIncomingCall();
  }

  async showIncomingCall(notification: IncomingCallNotification) {
    this.incomingCall = notification;
    this.changes.emit();
  }

  async cancelIncomingCall() {
    this.incomingCall = null;
    this.changes.emit();
  }

  async startForegroundService(content: NotificationContent) {
    this.foregroundService = content;
    this.changes.emit();
  }

  async stopForegroundService() {
    this.foregroundService = null;
    this.changes.emit();
  }

  subscribeToPresses(listener: Listener<NotificationPayload>) {
    return this.presses.subscribe(listener);
  }

  subscribeToCallActions(listener: Listener<IncomingCallAction>) {
    return this.callActions.subscribe(listener);
  }

  pressNotification(notificationId: string): void {
    const notification = this.displayed.find(({id}) => id === notificationId);
    if (!notification) {
      throw new Error(`No displayed notification has id ${notificationId}`);
    }
    void this.cancelNotification(notificationId);
    this.presses.emit(notification.payload);
  }

  pressCallAction(type: IncomingCallAction['type']): void {
    if (!this.incomingCall) {
      throw new Error(`Action ${type} requires a displayed incoming-call notification`);
    }
    const {callId, offerId} = this.incomingCall;
    void this.cancelIncomingCall();
    this.callActions.emit({type, callId, offerId});
  }
}
