import {createHmac, timingSafeEqual} from 'node:crypto';

import {z} from 'zod';

import {MINUTE_MS, telephonyEventSchema, type EpochMs, type TelephonyEvent} from '@domain';

import {TelephonyError, type WebhookRequest} from './Telephony';

const TIMESTAMP_HEADER = 'dialtide-timestamp';
const SIGNATURE_HEADER = 'dialtide-signature';
const MAX_TIMESTAMP_SKEW_MS = 5 * MINUTE_MS;

const webhookBodySchema = z.object({events: z.array(telephonyEventSchema)});

function computeSignature(rawBody: Buffer, secret: string, timestamp: string): string {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest('hex');
}

/** Returns the headers that authenticate rawBody. */
export function signWebhook(rawBody: Buffer, secret: string, sentAt: EpochMs) {
  const timestamp = String(sentAt);
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: computeSignature(rawBody, secret, timestamp),
  };
}

function verifySignature({headers, rawBody}: WebhookRequest, secret: string, now: EpochMs): void {
  const timestamp = String(headers[TIMESTAMP_HEADER]);
  if (!/^\d+$/.test(timestamp) || Math.abs(now - Number(timestamp)) > MAX_TIMESTAMP_SKEW_MS) {
    throw new Error(`${TIMESTAMP_HEADER} must be within ${MAX_TIMESTAMP_SKEW_MS} ms of ${now}`);
  }
  const expected = Buffer.from(computeSignature(rawBody, secret, timestamp));
  const received = Buffer.from(String(headers[SIGNATURE_HEADER]));
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new Error(`${SIGNATURE_HEADER} does not match the request body`);
  }
}

export function parseSignedWebhook(
  request: WebhookRequest,
  secret: string,
  now: EpochMs,
): TelephonyEvent[] {
  try {
    verifySignature(request, secret, now);
    return webhookBodySchema.parse(JSON.parse(request.rawBody.toString())).events;
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new TelephonyError('invalidWebhook', `Webhook rejected. ${reason}`);
  }
}
