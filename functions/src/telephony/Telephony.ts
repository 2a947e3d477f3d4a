import type {IncomingHttpHeaders} from 'node:http';

import type {TelephonyCommandName, TelephonyEvent, TelephonyParams, TelephonyResult} from '@domain';

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
}

export type TelephonyCommands = {
  [Name in TelephonyCommandName]: (params: TelephonyParams<Name>) => Promise<TelephonyResult<Name>>;
};

/** The carrier. Every method fails with a TelephonyError. */
export interface Telephony extends TelephonyCommands {
  /** Verifies the signature and its timestamp, then returns the batch of events. */
  parseWebhook(request: WebhookRequest): TelephonyEvent[];
}

export type TelephonyErrorCode =
  /** The leg has ended, or the leg, recording or number does not exist. */
  | 'notFound'
  /** The carrier will never run this command. */
  | 'refused'
  /** The command did not run. Retry after retryAfterMs. */
  | 'rateLimited'
  /** The command did not run. Retry later. */
  | 'unavailable'
  /** No response arrived, so the command may or may not have run. */
  | 'unconfirmed'
  | 'invalidWebhook';

export class TelephonyError extends Error {
  constructor(
    readonly code: TelephonyErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = 'TelephonyError';
  }
}

export function isTelephonyError(
  error: unknown,
  ...codes: TelephonyErrorCode[]
): error is TelephonyError {
  return error instanceof TelephonyError && codes.includes(error.code);
}
