import {EventEmitter, once} from 'node:events';
import {setTimeout} from 'node:timers/promises';

import {Semaphore} from 'es-toolkit';

import type {TelephonyEvent} from '@domain';
import type {Clock, Logger} from '@functions/server';
import {signWebhook} from '@functions/telephony';

const MAX_BATCH_SIZE = 200;
const REQUEST_TIMEOUT_MS = 60_000;
const DEFAULT_RETRY_DELAYS_MS = [250, 1000, 4000, 10_000];

export interface WebhookSenderOptions {
  webhookUrl: string;
  webhookSecret: string;
  clock: Pick<Clock, 'now'>;
  logger: Pick<Logger, 'warn'>;
  /** One entry per redelivery of a failed batch. */
  retryDelaysMs?: number[];
}

/** Events of one priority. semaphore limits its requests in flight. */
interface DeliveryQueue {
  events: TelephonyEvent[];
  semaphore: Semaphore;
  isBatchWaiting: boolean;
}

function createQueue(semaphore: Semaphore): DeliveryQueue {
  return {events: [], semaphore, isBatchWaiting: false};
}

/**
 * Posts each event as soon as its queue has a free request slot, so batches form only under load.
 * Call events have their own slots. Inbound messages share one with receipts but not their backlog.
 */
export class WebhookSender {
  private readonly callQueue = createQueue(new Semaphore(2));
  private readonly receiptQueue = createQueue(new Semaphore(1));
  private readonly inboundMessageQueue = createQueue(this.receiptQueue.semaphore);
  private readonly abortController = new AbortController();
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private unsettledEventCount = 0;

  constructor(private readonly options: WebhookSenderOptions) {}

  sendEvents(events: TelephonyEvent[]): void {
    this.unsettledEventCount += events.length;
    for (const event of events) {
      const queue = this.selectQueue(event);
      queue.events.push(event);
      void this.sendNextBatch(queue);
    }
  }

  async waitUntilIdle(): Promise<void> {
    if (this.unsettledEventCount > 0) {
      await once(this.emitter, 'idle');
    }
  }

  abortDeliveries(): void {
    this.abortController.abort();
  }

  private selectQueue({type}: TelephonyEvent): DeliveryQueue {
    if (type === 'sms.status') {
      return this.receiptQueue;
    }
    return type === 'sms.received' ? this.inboundMessageQueue : this.callQueue;
  }

  private async sendNextBatch(queue: DeliveryQueue): Promise<void> {
    if (queue.isBatchWaiting || queue.events.length === 0) {
      return;
    }
    queue.isBatchWaiting = true;
    await queue.semaphore.acquire();
    queue.isBatchWaiting = false;
    const events = queue.events.splice(0, MAX_BATCH_SIZE);
    void this.sendNextBatch(queue);

    await this.deliverBatch(events, queue.semaphore);
    this.unsettledEventCount -= events.length;
    if (this.unsettledEventCount === 0) {
      this.emitter.emit('idle');
    }
  }

  /** The caller has acquired semaphore. It is released during each retry delay and on return. */
  private async deliverBatch(events: TelephonyEvent[], semaphore: Semaphore): Promise<void> {
    const {logger, retryDelaysMs = DEFAULT_RETRY_DELAYS_MS} = this.options;
    const {signal} = this.abortController;
    for (const retryDelayMs of [...retryDelaysMs, null]) {
      try {
        return await this.postEvents(events).finally(() => semaphore.release());
      } catch (error) {
        if (signal.aborted) {
          return;
        }
        if (retryDelayMs === null) {
          return logger.warn(`Discarded ${events.length} carrier events after retries: ${error}`);
        }
        await setTimeout(retryDelayMs, undefined, {ref: false});
        await semaphore.acquire();
      }
    }
  }

  private async postEvents(events: TelephonyEvent[]): Promise<void> {
    const {webhookUrl, webhookSecret, clock} = this.options;
    const body = Buffer.from(JSON.stringify({events}));
    const response = await fetch(webhookUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...signWebhook(body, webhookSecret, clock.now()),
      },
      body,
      signal: AbortSignal.any([
        this.abortController.signal,
        AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      ]),
    });
    await response.arrayBuffer();
    if (!response.ok) {
      throw new Error(`${webhookUrl} responded with HTTP ${response.status}`);
    }
  }
}
