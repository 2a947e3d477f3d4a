import {SECOND_MS, type EpochMs, type TelephonyParams} from '@domain';
import {TelephonyError} from '@functions/telephony';

import type {Network} from './Network';
import type {SmsFailureReason, TextRecord} from '../control/types';

export class SmsGateway {
  readonly records: TextRecord[] = [];
  private readonly tokenBuckets = new Map<string, {tokenCount: number; updatedAt: EpochMs}>();

  constructor(private readonly network: Network) {}

  sendSms(params: TelephonyParams<'sendSms'>): void {
    const {scheduler} = this.network;
    const {smsOutcome, receiptDelayMs} = this.network.getBehavior(params.to);
    if (smsOutcome === 'refused') {
      throw new TelephonyError('refused', `Messages to ${params.to} are refused`);
    }
    this.consumeToken(params.from);
    const at = scheduler.getTime();
    const record: TextRecord = {...params, direction: 'outbound', state: 'sent', at};
    this.records.push(record);
    this.reportStatus(record, 'sent');
    if (smsOutcome !== 'sent') {
      scheduler.scheduleTask(receiptDelayMs, () => this.reportStatus(record, smsOutcome));
    }
  }

  receiveSms({from, to, body}: Pick<TextRecord, 'from' | 'to' | 'body'>): void {
    const text = {from, to, body, commandId: null, clientReference: null};
    const at = this.network.scheduler.getTime();
    this.records.push({...text, direction: 'inbound', state: 'received', at});
    this.network.emitEvent({...text, type: 'sms.received'});
  }

  private reportStatus(record: TextRecord, outcome: 'sent' | 'delivered' | SmsFailureReason): void {
    const status =
      outcome === 'sent' || outcome === 'delivered'
        ? {state: outcome, failureReason: null}
        : {state: 'failed' as const, failureReason: outcome};
    record.state = status.state;
    const {commandId, clientReference} = record;
    this.network.emitEvent({type: 'sms.status', commandId, clientReference, ...status});
  }

  /** Each sender has a token bucket that holds one second of its rate. */
  private consumeToken(from: string): void {
    const {messagesPerSecond} = this.network.getBehavior(from);
    if (messagesPerSecond === null) {
      return;
    }
    const now = this.network.scheduler.getTime();
    const capacity = Math.max(1, messagesPerSecond);
    const bucket = this.tokenBuckets.get(from) ?? {tokenCount: capacity, updatedAt: now};
    const refillCount = ((now - bucket.updatedAt) * messagesPerSecond) / SECOND_MS;
    const tokenCount = Math.min(capacity, bucket.tokenCount + refillCount);
    const retryAfterMs = Math.round(((1 - tokenCount) * SECOND_MS) / messagesPerSecond);
    if (retryAfterMs > 0) {
      const message = `${from} exceeded messagesPerSecond=${messagesPerSecond}`;
      throw new TelephonyError('rateLimited', message, retryAfterMs);
    }
    this.tokenBuckets.set(from, {tokenCount: tokenCount - 1, updatedAt: now});
  }
}
