import {once} from 'es-toolkit';
import express from 'express';

import type {DevService} from './DevService';
import {startHttpServer} from './startHttpServer';
import {startTimerService} from './timers/startTimerService';
import {startCarrierServer} from '../carrier/startCarrierServer';
import {startConsole} from '../console/startConsole';
import {startFakeCrm} from '../crm/startFakeCrm';
import {DEV_CARRIER_CREDENTIALS, getFunctionUrl, LOOPBACK_HOST} from '../devConfig';
import {seedDevData} from '../seed/seedDevData';
import {startOpenIdProvider} from '../sso/startOpenIdProvider';

const startCarrier: DevService = ({config, bindHost, publicHost, carrierSpeech}) =>
  startCarrierServer({
    ...DEV_CARRIER_CREDENTIALS,
    port: config.ports.carrier,
    bindHost,
    publicHost,
    speech: carrierSpeech,
    webhookUrl: getFunctionUrl(config, 'handleTelephonyWebhook'),
  });

/** Seeds on the first request, so that tests and benchmarks that need no seed data skip it. */
const startSeedService: DevService = context => {
  const seedOnce = once(() => seedDevData(context));
  const app = express().post('/', async (_request, response) => {
    await seedOnce();
    response.sendStatus(204);
  });
  return startHttpServer(app, context.config.ports.seed, LOOPBACK_HOST);
};

/** Started in the stack's own process, in parallel, once the emulators are ready. */
export const DEV_SERVICES: DevService[] = [
  startFakeCrm,
  startOpenIdProvider,
  startCarrier,
  startTimerService,
  startSeedService,
  startConsole,
];
