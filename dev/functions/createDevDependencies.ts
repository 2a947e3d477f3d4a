import type {ServerDependencies} from '@functions/server';
import {HttpTelephony} from '@functions/telephony';

import {FakeBilling} from '../billing/FakeBilling';
import {FakeCrmClient} from '../crm/FakeCrmClient';
import {DEV_CARRIER_CREDENTIALS} from '../devConfig';
import {devClock, getClockOffsetMs} from './devClock';
import {buildDevSignInConfig} from './devSignInConfig';
import {FakeMailer} from '../mail/FakeMailer';
import {getAdminServices} from '../stack/adminServices';
import {readDevConfig} from '../stack/environment';
import {TimerClient} from '../stack/timers/TimerClient';

/** Runs once in every emulator worker, so state that workers share belongs in a dev service. */
export function createDevDependencies(): ServerDependencies {
  const config = readDevConfig();
  const timerClient = new TimerClient(config);
  return {
    ...getAdminServices(),
    clock: devClock,
    logger: console,
    crmTransport: new FakeCrmClient(config.urls.crm),
    billing: new FakeBilling(getAdminServices().firestore),
    mailer: new FakeMailer(getAdminServices().firestore),
    getSignInConfig: () => buildDevSignInConfig(config),
    telephony: new HttpTelephony({url: config.urls.carrier, ...DEV_CARRIER_CREDENTIALS}),
    timerScheduler: {
      scheduleTimer: timer => timerClient.scheduleTimer({timer, clockOffsetMs: getClockOffsetMs()}),
    },
  };
}
