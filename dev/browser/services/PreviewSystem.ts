import {Emitter, ObservableValue} from '@core/observable';
import {VoiceClient} from '@core/voice';
import {FakeNotifications} from '@dev/testing/app/fakes/FakeNotifications';
import {FakePermissions} from '@dev/testing/app/fakes/FakePermissions';

import {BrowserCallAudio} from './BrowserCallAudio';
import {createBrowserAudioPeer} from './createBrowserAudioPeer';
import {
  PREVIEW_SETTINGS_KEY,
  type PreviewCommand,
  type PreviewControl,
  type PreviewSettings,
  type PreviewState,
  type SystemRequest,
} from './previewProtocol';

export interface AppControl {
  restartApp(): void;
  switchAccount(email: string, password: string): void;
}

/** The simulated operating system: the services that the dev console and Playwright control. */
export class PreviewSystem implements PreviewControl {
  readonly changes = new Emitter();
  readonly isOnline = new ObservableValue(true);
  readonly callAudio = new BrowserCallAudio();
  readonly notifications = new FakeNotifications();
  readonly permissions = new FakePermissions(name =>
    this.recordRequest({type: 'openSettings', value: name}),
  );
  readonly voice = new VoiceClient(iceServers => createBrowserAudioPeer(iceServers, this.isOnline));
  private readonly systemRequests: SystemRequest[] = [];

  constructor(private readonly app: AppControl) {
    this.loadSettings();

    const emitChange = () => this.changes.emit();
    this.callAudio.activeTone.subscribe(emitChange);
    this.callAudio.routes.subscribe(emitChange);
    this.notifications.changes.subscribe(emitChange);
    this.voice.state.subscribe(emitChange);
    this.isOnline.subscribe(() => this.saveSettings());
    this.permissions.subscribeToChanges(() => this.saveSettings());
  }

  recordRequest = (request: SystemRequest): void => {
    this.systemRequests.push(request);
    this.changes.emit();
  };

  getState(): PreviewState {
    const canNotify = this.permissions.statuses.notifications === 'granted';
    return {
      ...this.getSettings(),
      notifications: canNotify ? this.notifications.displayed : [],
      incomingCall: canNotify ? this.notifications.incomingCall : null,
      foregroundService: this.notifications.foregroundService,
      activeTone: this.callAudio.activeTone.getValue(),
      audioRoute: this.callAudio.routes.getValue().selected,
      voiceState: this.voice.state.getValue(),
      systemRequests: this.systemRequests,
    };
  }

  runCommand(command: PreviewCommand): void {
    switch (command.type) {
      case 'publishState':
        return this.changes.emit();
      case 'restart':
        return this.app.restartApp();
      case 'signIn':
        return this.app.switchAccount(command.email, command.password);
      case 'setAirplaneMode':
        return this.isOnline.setValue(!command.isEnabled);
      case 'setPermission':
        return this.permissions.setStatus(command.name, command.status);
      case 'pressNotification':
        return this.notifications.pressNotification(command.id);
      case 'emitNotificationPress':
        return this.notifications.presses.emit(command.payload);
      case 'pressCallAction':
        return this.notifications.pressCallAction(command.action);
    }
  }

  private getSettings(): PreviewSettings {
    return {isAirplaneMode: !this.isOnline.getValue(), permissions: this.permissions.statuses};
  }

  private loadSettings(): void {
    const json = localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}';
    const {isAirplaneMode, permissions}: Partial<PreviewSettings> = JSON.parse(json);
    this.isOnline.setValue(!isAirplaneMode);
    this.permissions.statuses = {...this.permissions.statuses, ...permissions};
  }

  private saveSettings(): void {
    localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify(this.getSettings()));
    this.changes.emit();
  }
}
