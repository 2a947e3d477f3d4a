import {dropRightWhile, isUndefined, mapValues} from 'es-toolkit';

import type {CarrierControl} from './control/CarrierControl';

export type * from './control/types';

export interface CarrierServerControl extends CarrierControl {
  /** Resolves once every emitted event has been delivered or has run out of attempts. */
  waitForWebhooks(): Promise<void>;
}

type MethodName = keyof CarrierServerControl;

type AsyncCarrierControl = {
  [Name in MethodName]: (
    ...parameters: Parameters<CarrierServerControl[Name]>
  ) => Promise<Awaited<ReturnType<CarrierServerControl[Name]>>>;
};

export interface CarrierControlClient extends AsyncCarrierControl {
  /** Returns a URL that answers a POST of an SDP offer and then sends what the leg hears. */
  getLegAudioUrl(legId: string): string;
}

const METHOD_NAMES: Record<MethodName, true> = {
  placeCall: true,
  pressDigits: true,
  hangUp: true,
  resolveDial: true,
  connectAppLeg: true,
  connectVoiceSession: true,
  setAutoConnect: true,
  dropMedia: true,
  restoreMedia: true,
  speakLine: true,
  playTone: true,
  stopTone: true,
  measureReceivedLevel: true,
  measureRecordingLevel: true,
  createRecordings: true,
  sendMessage: true,
  addOwnedNumbers: true,
  setDefaultBehavior: true,
  setNumberBehavior: true,
  setFaults: true,
  failNextCommand: true,
  dropNextEvent: true,
  getLeg: true,
  listLegs: true,
  listCommands: true,
  listMessages: true,
  waitForWebhooks: true,
};

/** Calls the control API of the carrier server at carrierUrl, from Node or a browser. */
export function createCarrierControlClient(carrierUrl: string): CarrierControlClient {
  async function callMethod(name: MethodName, parameters: unknown[]): Promise<unknown> {
    const response = await fetch(`${carrierUrl}/control/${name}`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      // JSON would turn an omitted optional parameter into null.
      body: JSON.stringify(dropRightWhile(parameters, isUndefined)),
    });
    const {result, error} = await response.json();
    if (!response.ok) {
      throw Object.assign(new Error(`${name} failed: ${error.message}`), {code: error.code});
    }
    return result;
  }

  const methods = mapValues(
    METHOD_NAMES,
    (_, name) =>
      (...parameters: unknown[]) =>
        callMethod(name, parameters),
  );
  return {
    ...(methods as AsyncCarrierControl),
    getLegAudioUrl: legId => `${carrierUrl}/control/legs/${encodeURIComponent(legId)}/audio`,
  };
}
