import {AppState, Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';

import {Emitter} from '@core/observable';

import type {PermissionName, Permissions, PermissionState} from './Permissions';

type SystemStatus = Awaited<ReturnType<typeof check>>;

const BLUETOOTH_CONNECT_MIN_API_LEVEL = 31;

const STATUSES: Record<SystemStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export class NativePermissions implements Permissions {
  private readonly changes = new Emitter();
  /** Android reports `blocked` only as the result of a request. */
  private readonly lastRequestResults = new Map<PermissionName, PermissionState>();

  constructor() {
    AppState.addEventListener('change', state => {
      if (state === 'active') {
        this.changes.emit();
      }
    });
  }

  async getStatus(name: PermissionName): Promise<PermissionState> {
    const status = STATUSES[await checkSystemStatus(name)];
    const wasBlocked = this.lastRequestResults.get(name) === 'blocked';
    return status === 'requestable' && wasBlocked ? 'blocked' : status;
  }

  async requestPermission(name: PermissionName): Promise<PermissionState> {
    const status = STATUSES[await showSystemPrompt(name)];
    this.lastRequestResults.set(name, status);
    this.changes.emit();
    return status;
  }

  openSettings(name: PermissionName): Promise<void> {
    return openSettings(name === 'notifications' ? 'notifications' : 'application');
  }

  subscribeToChanges(listener: () => void) {
    return this.changes.subscribe(listener);
  }
}

async function checkSystemStatus(name: PermissionName): Promise<SystemStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(getMicrophonePermission());
}

async function showSystemPrompt(name: PermissionName): Promise<SystemStatus> {
  if (name === 'notifications') {
    return (await requestNotifications(['alert', 'sound'])).status;
  }
  const status = await request(getMicrophonePermission());
  // react-native-incall-manager ignores Bluetooth headsets without BLUETOOTH_CONNECT.
  if (
    status === 'granted' &&
    Platform.OS === 'android' &&
    Platform.Version >= BLUETOOTH_CONNECT_MIN_API_LEVEL
  ) {
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
  return status;
}

function getMicrophonePermission() {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
}
