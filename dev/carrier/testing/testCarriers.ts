import {mapValues} from 'es-toolkit';

import type {TelephonyEvent} from '@domain';
import type {Clock} from '@functions/server';
import {HttpTelephony, type Telephony} from '@functions/telephony';

import {startTestServer} from './startTestServer';
import {DEV_CARRIER_CREDENTIALS} from '../../devConfig';
import {createCarrierControlClient, type CarrierControlClient} from '../CarrierControlClient';
import type {CarrierControl} from '../control/CarrierControl';
import {FakeTelephony} from '../FakeTelephony';
import {startCarrierServer} from '../startCarrierServer';

/** One carrier behind an interface that is the same in process and over HTTP. */
export interface TestCarrier {
  telephony: Telephony;
  control: Pick<CarrierControlClient, keyof CarrierControl>;
  /** Returns the events since the previous call, in the order of their emission. */
  takeEvents(): Promise<TelephonyEvent[]>;
  stop(): Promise<void>;
}

export async function startInProcessCarrier(clock: Clock): Promise<TestCarrier> {
  const telephony = new FakeTelephony({clock});
  return {
    telephony,
    control: mapValues(
      telephony.control,
      method =>
        async (...parameters: unknown[]) =>
          Reflect.apply(method, null, parameters),
    ),
    takeEvents: async () => telephony.takePendingEvents(),
    stop: async () => {},
  };
}

export async function startHttpCarrier(clock: Clock) {
  const events: TelephonyEvent[] = [];
  const receiver = await startTestServer((request, response) => {
    events.push(...telephony.parseWebhook(request));
    response.end();
  });
  const options = {...DEV_CARRIER_CREDENTIALS, clock};
  const server = await startCarrierServer({
    ...options,
    port: 0,
    webhookUrl: receiver.url,
    speech: 'tones',
  });
  const telephony: Telephony = new HttpTelephony({...options, url: server.url});
  const control = createCarrierControlClient(server.url);
  return {
    telephony,
    control,
    async takeEvents() {
      await control.waitForWebhooks();
      return events.splice(0).sort((first, second) => first.eventId.localeCompare(second.eventId));
    },
    async stop() {
      await server.stop();
      await receiver.stop();
    },
  } satisfies TestCarrier;
}

export type HttpTestCarrier = Awaited<ReturnType<typeof startHttpCarrier>>;
