import type {AudioPlayerFactory, CallAudio, MicrophoneMeter} from '@core/audio';
import type {Cache} from '@core/cache';
import type {Connectivity} from '@core/connectivity';
import type {Device} from '@core/device';
import type {Files} from '@core/files';
import type {Notifications} from '@core/notifications';
import type {Passkeys} from '@core/passkeys';
import type {Permissions} from '@core/permissions';
import type {KeyValueStorage} from '@core/secureStorage';
import type {Voice} from '@core/voice';
import type {NativeComponents} from '@shared/nativeComponents';

/** The device capabilities that an entry point passes to App. */
export interface Services {
  cache: Cache;
  callAudio: CallAudio;
  connectivity: Connectivity;
  createAudioPlayer: AudioPlayerFactory;
  device: Device;
  files: Files;
  microphoneMeter: MicrophoneMeter;
  nativeComponents: NativeComponents;
  notifications: Notifications;
  passkeys: Passkeys;
  permissions: Permissions;
  /** Unencrypted storage for small settings and filters. */
  settingsStorage: KeyValueStorage;
  voice: Voice;
}
