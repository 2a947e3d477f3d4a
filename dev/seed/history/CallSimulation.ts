import {
  applyCallEvent,
  type Call,
  type CallbackAction,
  type CallEvent,
  type EpochMs,
  type LegEvent,
  type LookupTables,
} from '@domain';

import {getSpeechDurationMs} from '../../carrier/audio/sounds';
import type {ScriptLine} from '../../carrier/CarrierControlClient';
import type {DistributiveOmit} from '../../carrier/simulation/Network';

type LegEventFields = DistributiveOmit<
  LegEvent,
  'eventId' | 'occurredAt' | 'commandId' | 'clientReference' | 'legId'
>;

/** Runs one call through the product's state machine in memory, on its own clock. */
export class CallSimulation {
  now: EpochMs;
  readonly callbackActions: {action: CallbackAction; call: Call; at: EpochMs}[] = [];
  readonly spokenLines: (Omit<ScriptLine, 'startMs'> & {at: EpochMs})[] = [];

  constructor(
    public call: Call,
    private readonly tables: LookupTables,
  ) {
    this.now = call.startedAt;
  }

  applyEvent(event: CallEvent): void {
    const {call, callbackActions} = applyCallEvent(this.call, event, {
      ...this.tables,
      queuePositions: new Map([[this.call.id, 1]]),
      now: this.now,
    });
    this.call = call;
    this.callbackActions.push(...callbackActions.map(action => ({action, call, at: this.now})));
  }

  applyLegEvent(fields: LegEventFields, legId = this.call.customerLeg.id): void {
    this.applyEvent({
      ...fields,
      legId,
      eventId: `${fields.type}-${this.now}`,
      occurredAt: this.now,
      commandId: this.call.awaitedPrompt?.commandId ?? null,
      clientReference: null,
    });
  }

  endCustomerLeg(reason: 'hangup' | 'busy' | 'noAnswer'): void {
    this.applyLegEvent({type: 'leg.ended', reason, from: this.call.from, to: this.call.to});
  }

  /** Applies each deadline that elapses on the way. */
  advanceTime(durationMs: number): void {
    const endTime = this.now + Math.round(durationMs);
    while (this.call.nextDeadline !== null && this.call.nextDeadline <= endTime) {
      this.now = Math.max(this.now, this.call.nextDeadline);
      this.applyEvent({type: 'deadlineReached'});
    }
    this.now = endTime;
  }

  speakLine(speaker: ScriptLine['speaker'], text: string): void {
    this.spokenLines.push({speaker, text, at: this.now});
    this.advanceTime(getSpeechDurationMs(text));
  }
}
