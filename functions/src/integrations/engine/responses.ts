import {attempt, clamp} from 'es-toolkit';
import {z} from 'zod';

import {DAY_MS, MINUTE_MS, SECOND_MS, type EpochMs} from '@domain';

import {CrmError} from './CrmError';
import type {CrmResponse} from './CrmTransport';

/** Repeating a rejected password on every call could lock the CRM user out. */
export const AUTH_RETRY_DELAY_MS = 5 * MINUTE_MS;
const DEFAULT_RATE_LIMIT_DELAY_MS = SECOND_MS;

/** Reads Retry-After in either of its forms: a number of seconds or an HTTP date. */
export function getRetryDelayMs({status, retryAfter}: CrmResponse, now: EpochMs): number {
  const text = retryAfter?.trim() ?? '';
  const delayMs = /^[\d.]+$/.test(text) ? Number(text) * SECOND_MS : Date.parse(text) - now;
  if (Number.isNaN(delayMs)) {
    return status === 429 ? DEFAULT_RATE_LIMIT_DELAY_MS : 0;
  }
  return clamp(Math.ceil(delayMs), 0, DAY_MS);
}

function buildStatusError(response: CrmResponse, message: string, now: EpochMs): CrmError {
  const {status} = response;
  if (status < 400) {
    return new CrmError('crmRedirected', message);
  }
  if (status >= 500) {
    return new CrmError('crmUnreachable', message, getRetryDelayMs(response, now));
  }
  switch (status) {
    case 401:
      return new CrmError('crmAuthFailed', message, AUTH_RETRY_DELAY_MS);
    case 403:
      return new CrmError('crmPermissionDenied', message);
    case 429:
      return new CrmError('crmRateLimited', message, getRetryDelayMs(response, now));
    default:
      return new CrmError('crmUnexpectedResponse', message);
  }
}

/** Throws a CrmError unless the status is 2xx and the body fits schema. An empty body is null. */
export function parseResponse<Output>(
  response: CrmResponse,
  schema: z.ZodType<Output>,
  requestName: string,
  now: EpochMs,
): Output {
  if (response.status >= 300) {
    throw buildStatusError(response, `${requestName} returned status ${response.status}`, now);
  }
  const [syntaxError, json] = attempt(() => JSON.parse(response.body || 'null') as unknown);
  if (syntaxError) {
    throw new CrmError('crmUnexpectedResponse', `${requestName} returned a body that is not JSON`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    const message = `${requestName} returned an unexpected body: ${z.prettifyError(result.error)}`;
    throw new CrmError('crmUnexpectedResponse', message);
  }
  return result.data;
}
