import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import express from 'express';

import {systemClock} from '@functions/server/Clock';

import {createEspeakSynthesizer} from './audio/createEspeakSynthesizer';
import {FakeTelephony} from './FakeTelephony';
import {LOOPBACK_HOST} from '../devConfig';
import {Mixer} from './media/Mixer';
import {releaseWebRtcModule} from './media/webRtcModule';
import {createCommandRouter} from './server/createCommandRouter';
import {createControlRouter} from './server/createControlRouter';
import {createRecordingRouter} from './server/createRecordingRouter';
import {createVoiceRouter} from './server/createVoiceRouter';
import {allowCrossOrigin, sendError} from './server/middleware';
import {startEventForwarder} from './server/startEventForwarder';
import {WebhookSender, type WebhookSenderOptions} from './server/WebhookSender';

/** Longer than the pause between commands, so a client rarely reuses a socket as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 600_000;

export interface CarrierServerOptions extends Partial<WebhookSenderOptions> {
  /** 0 selects a free port. */
  port: number;
  bindHost?: string;
  /** The local address that clients reach. It appears in URLs, and media binds to it. */
  publicHost?: string;
  webhookUrl: string;
  webhookSecret: string;
  apiKey: string;
  /** "espeak", the default, falls back to tones if espeak-ng is not on PATH. */
  speech?: 'espeak' | 'tones';
}

/** Serves a FakeTelephony over the protocol in docs/telephony.md, with WebRTC and a control API. */
export async function startCarrierServer(options: CarrierServerOptions) {
  const {bindHost = LOOPBACK_HOST, publicHost = LOOPBACK_HOST, webhookSecret} = options;
  const {clock = systemClock, logger = console} = options;
  const synthesizeSpeech = options.speech === 'tones' ? null : await createEspeakSynthesizer();

  const app = express().disable('etag');
  const server = app.listen(options.port, bindHost);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  const url = `http://${publicHost}:${(server.address() as AddressInfo).port}`;

  const telephony = new FakeTelephony({clock, webhookSecret, synthesizeSpeech, publicUrl: url});
  const {simulation} = telephony;
  const mixer = new Mixer(simulation);
  const sender = new WebhookSender({...options, clock, logger});
  const forwarder = startEventForwarder(simulation.network, events => sender.sendEvents(events));

  function waitForWebhooks(): Promise<void> {
    forwarder.flushEvents();
    return sender.waitUntilIdle();
  }

  app.use(
    createCommandRouter(telephony, options.apiKey),
    allowCrossOrigin,
    createVoiceRouter(simulation, mixer, publicHost),
    createRecordingRouter(simulation.recordings),
    createControlRouter({...telephony.control, waitForWebhooks}),
    sendError,
  );

  return {
    url,
    telephony,
    async stop(): Promise<void> {
      forwarder.stop();
      sender.abortDeliveries();
      mixer.closeConnections();
      releaseWebRtcModule();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
