import type {z} from 'zod';

import {
  SECOND_MS,
  telephonyResultSchemas,
  type TelephonyCommandName,
  type TelephonyEvent,
} from '@domain';

import {BaseTelephony} from './BaseTelephony';
import {toResponseError, toTransportError} from './httpErrors';
import {TelephonyError, type WebhookRequest} from './Telephony';
import {parseSignedWebhook} from './webhooks';
import {systemClock, type Clock} from '../server/Clock';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const SLOW_COMMAND_TIMEOUTS_MS: Partial<Record<TelephonyCommandName, number>> = {
  listActiveLegs: 20 * SECOND_MS,
  listMissedLegs: 20 * SECOND_MS,
  searchNumbers: 20 * SECOND_MS,
  purchaseNumber: 20 * SECOND_MS,
};
const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

const resultSchemas: Partial<Record<TelephonyCommandName, z.ZodType>> = telephonyResultSchemas;

export interface HttpTelephonyOptions {
  url: string;
  apiKey: string;
  webhookSecret: string;
  clock?: Pick<Clock, 'now'>;
  /** Overrides the timeout of every command. */
  timeoutMs?: number;
}

/** The client side of the protocol in docs/telephony.md. It never retries a command. */
export class HttpTelephony extends BaseTelephony {
  constructor(private readonly options: HttpTelephonyOptions) {
    super();
  }

  async executeCommand(name: TelephonyCommandName, params: unknown): Promise<unknown> {
    const {response, bodyText} = await this.postCommand(name, params);
    if (!response.ok) {
      throw toResponseError(name, response, bodyText);
    }
    try {
      const {result} = JSON.parse(bodyText);
      return resultSchemas[name]?.parse(result);
    } catch (error) {
      throw new TelephonyError('unconfirmed', `${name} returned an invalid body: ${error}`);
    }
  }

  parseWebhook(request: WebhookRequest): TelephonyEvent[] {
    const {clock = systemClock} = this.options;
    return parseSignedWebhook(request, this.readSetting('webhookSecret'), clock.now());
  }

  private async postCommand(name: TelephonyCommandName, params: unknown) {
    const url = `${this.getBaseUrl()}/commands/${name}`;
    const authorization = `Bearer ${this.readSetting('apiKey')}`;
    const {timeoutMs = SLOW_COMMAND_TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS} = this.options;
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {authorization, 'content-type': 'application/json'},
        body: JSON.stringify(params),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return {response, bodyText: await response.text()};
    } catch (error) {
      throw toTransportError(name, error);
    }
  }

  private getBaseUrl(): string {
    const text = this.readSetting('url');
    const url = URL.canParse(text) ? new URL(text) : null;
    const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
    if (url?.protocol !== 'https:' && !isLoopback) {
      throw new TelephonyError('unavailable', `Telephony url must be HTTPS, received ${text}`);
    }
    return text.replace(/\/$/, '');
  }

  private readSetting(name: 'url' | 'apiKey' | 'webhookSecret'): string {
    const value = this.options[name].trim();
    if (!value) {
      throw new TelephonyError('unavailable', `Telephony setting ${name} is empty`);
    }
    return value;
  }
}
