import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

import type {TelephonyEvent} from '@domain';
import type {Clock} from '@functions/server';

import {FaultInjector} from './FaultInjector';
import {Scheduler} from './Scheduler';
import type {NumberBehavior} from '../control/types';

export type DistributiveOmit<Union, Key extends PropertyKey> = Union extends unknown
  ? Omit<Union, Key>
  : never;
export type EventPayload = DistributiveOmit<TelephonyEvent, 'eventId' | 'occurredAt'>;

const INITIAL_BEHAVIOR: NumberBehavior = {
  dialOutcome: 'manual',
  ringDurationMs: 0,
  classificationDelayMs: 0,
  talkDurationMs: null,
  smsOutcome: 'delivered',
  receiptDelayMs: 1000,
  messagesPerSecond: null,
  purchaseOutcome: 'active',
};

/** The state that calls, messages and numbers share: time, faults, behaviors and pending events. */
export class Network {
  /** Emits "change" when an event or a deadline is added. */
  readonly changes = new EventEmitter<{change: []}>();
  readonly faults = new FaultInjector();
  readonly scheduler: Scheduler;
  private readonly pendingEvents: TelephonyEvent[] = [];
  private readonly defaultBehavior = {...INITIAL_BEHAVIOR};
  private readonly behaviorsByNumber = new Map<string, Partial<NumberBehavior>>();
  /** Keeps ids unique when several carriers write to one database. */
  private readonly instanceId = randomUUID().slice(0, 8);
  private idCount = 0;

  constructor(clock: Pick<Clock, 'now'>) {
    this.scheduler = new Scheduler(clock, () => this.changes.emit('change'));
  }

  /** Ids of one prefix sort in creation order. */
  createId(prefix: string): string {
    return `${prefix}-${this.instanceId}-${String(++this.idCount).padStart(7, '0')}`;
  }

  getBehavior(e164: string): NumberBehavior {
    return {...this.defaultBehavior, ...this.behaviorsByNumber.get(e164)};
  }

  setDefaultBehavior(behavior: Partial<NumberBehavior>): void {
    Object.assign(this.defaultBehavior, behavior);
  }

  setNumberBehavior(e164: string, behavior: Partial<NumberBehavior>): void {
    this.behaviorsByNumber.set(e164, {...this.behaviorsByNumber.get(e164), ...behavior});
  }

  emitEvent(payload: EventPayload): void {
    const occurredAt = this.scheduler.getTime();
    const event = {...payload, eventId: this.createId('event'), occurredAt};
    for (const delayMs of this.faults.drawDeliveryDelaysMs(event.type)) {
      if (delayMs === 0) {
        this.enqueueEvent(event);
      } else {
        this.scheduler.scheduleTask(delayMs, () => this.enqueueEvent(event));
      }
    }
  }

  takePendingEvents(): TelephonyEvent[] {
    this.scheduler.runDueTasks();
    return this.pendingEvents.splice(0);
  }

  private enqueueEvent(event: TelephonyEvent): void {
    this.pendingEvents.push(event);
    this.changes.emit('change');
  }
}
