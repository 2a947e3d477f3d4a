import {Emitter} from '@core/observable';
import type {PermissionName, Permissions, PermissionState} from '@core/permissions';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionName, PermissionState> = {
    microphone: 'granted',
    notifications: 'granted',
  };
  /** The status that a requestable permission takes when it is requested. */
  promptResult: PermissionState = 'granted';
  readonly openedSettings: PermissionName[] = [];

  private readonly changes = new Emitter();

  constructor(private readonly onOpenSettings?: (name: PermissionName) => void) {}

  async getStatus(name: PermissionName) {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName) {
    if (this.statuses[name] === 'requestable') {
      this.setStatus(name, this.promptResult);
    }
    return this.statuses[name];
  }

  async openSettings(name: PermissionName) {
    this.openedSettings.push(name);
    this.onOpenSettings?.(name);
  }

  subscribeToChanges(listener: () => void) {
    return this.changes.subscribe(listener);
  }

  setStatus(name: PermissionName, status: PermissionState): void {
    this.statuses = {...this.statuses, [name]: status};
    this.changes.emit();
  }
}
