import {attempt} from 'es-toolkit';
import {z} from 'zod';

import {SECOND_MS} from '@domain';

import {TelephonyError, type TelephonyErrorCode} from './Telephony';

const DEFAULT_RETRY_AFTER_MS = SECOND_MS;

/** DNS, TCP and TLS failures, which occur before any byte of the request is sent. */
const CONNECT_ERROR_CODES = new Set([
  'ENOTFOUND',
  'EAI_AGAIN',
  'ECONNREFUSED',
  'UND_ERR_CONNECT_TIMEOUT',
  'CERT_HAS_EXPIRED',
  'DEPTH_ZERO_SELF_SIGNED_CERT',
  'SELF_SIGNED_CERT_IN_CHAIN',
  'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
  'ERR_TLS_CERT_ALTNAME_INVALID',
]);

const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(['notFound', 'refused', 'rateLimited', 'unavailable', 'unconfirmed']),
    message: z.string(),
    retryAfterMs: z.number().nonnegative().nullish(),
  }),
});

/** Maps a rejection of fetch. Only a failure to connect proves that the command did not run. */
export function toTransportError(commandName: string, error: unknown): TelephonyError {
  const causeCode = (error as {cause?: {code?: string}} | null)?.cause?.code;
  const code = causeCode && CONNECT_ERROR_CODES.has(causeCode) ? 'unavailable' : 'unconfirmed';
  return new TelephonyError(code, `${commandName} received no response: ${causeCode ?? error}`);
}

/**
 * A response without a protocol error body may come from a proxy: its 404 says nothing about the
 * leg, and its 5xx does not show whether the carrier ran the command.
 */
function getErrorCodeForStatus(status: number): TelephonyErrorCode {
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 400 && status < 500 ? 'unavailable' : 'unconfirmed';
}

export function toResponseError(
  commandName: string,
  {status, headers}: Response,
  bodyText: string,
): TelephonyError {
  const [, body] = attempt(() => errorBodySchema.parse(JSON.parse(bodyText)));
  const code = body?.error.code ?? getErrorCodeForStatus(status);
  const message = `${commandName} failed with HTTP ${status}: ${body?.error.message ?? code}`;
  if (code !== 'rateLimited') {
    return new TelephonyError(code, message);
  }
  const headerDelayMs = Number(headers.get('retry-after')) * SECOND_MS || DEFAULT_RETRY_AFTER_MS;
  return new TelephonyError(code, message, body?.error.retryAfterMs ?? headerDelayMs);
}
