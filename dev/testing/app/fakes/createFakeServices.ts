import initSqlJs from 'sql.js';

import {ObservableValue} from '@core/observable';
import type {Services} from '@core/services';

import {FakeAudioPlayer} from './FakeAudioPlayer';
import {FakeCallAudio} from './FakeCallAudio';
import {FakeDevice} from './FakeDevice';
import {FakeFiles} from './FakeFiles';
import {FakeMicrophoneMeter} from './FakeMicrophoneMeter';
import {fakeNativeComponents} from './fakeNativeComponents';
import {FakeNotifications} from './FakeNotifications';
import {FakePasskeys} from './FakePasskeys';
import {FakePermissions} from './FakePermissions';
import {FakeStorage} from './FakeStorage';
import {FakeVoice} from './FakeVoice';
import {SqlJsCache} from './SqlJsCache';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const audioPlayers: FakeAudioPlayer[] = [];

  const services = {
    cache: new SqlJsCache(async () => new (await initSqlJs()).Database()),
    callAudio: new FakeCallAudio(),
    connectivity: {isOnline: new ObservableValue(true)},
    createAudioPlayer(url: string) {
      const player = new FakeAudioPlayer(url);
      audioPlayers.push(player);
      return player;
    },
    device: new FakeDevice(),
    files: new FakeFiles(),
    microphoneMeter: new FakeMicrophoneMeter(),
    nativeComponents: fakeNativeComponents,
    notifications: new FakeNotifications(),
    passkeys: new FakePasskeys(),
    permissions: new FakePermissions(),
    settingsStorage: new FakeStorage(),
    voice: new FakeVoice(),
  } satisfies Services;

  return {...services, audioPlayers};
}
