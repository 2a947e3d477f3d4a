import {SECOND_MS, type TelephonyParams} from '@domain';
import {TelephonyError} from '@functions/telephony';

import type {Leg} from './Leg';
import type {LegRecorder} from './LegRecorder';
import type {LegRegistry} from './LegRegistry';
import {INCOMING_RING_TIMEOUT_MS, MACHINE_CALL_DURATION_MS} from '../carrier.config';
import type {DialOutcome, LegEndReason} from '../control/types';
import type {Network} from '../simulation/Network';

const MACHINE_GREETING = 'Sorry, no one can take your call. Please leave a message after the tone.';

/** Starts, answers and ends legs. */
export class Signaling {
  constructor(
    private readonly network: Network,
    private readonly legs: LegRegistry,
    private readonly recorder: LegRecorder,
  ) {}

  startIncomingLeg(from: string | null, to: string, digits: string): Leg {
    const leg = this.legs.addLeg({
      legId: this.network.createId('leg'),
      kind: 'incoming',
      from,
      to,
      clientReference: null,
      queuedDigits: [...digits],
    });
    this.legs.emitEvent(leg, {type: 'leg.incoming', commandId: null, from, to});
    this.legs.setTimer(leg, 'state', INCOMING_RING_TIMEOUT_MS, () => this.endLeg(leg, 'noAnswer'));
    return leg;
  }

  dialLeg(params: TelephonyParams<'dialLeg'>): void {
    const {legId, from, to, clientReference, commandId} = params;
    const {dialOutcome, ringDurationMs} = this.network.getBehavior(to);
    if (dialOutcome === 'refused') {
      throw new TelephonyError('refused', `Calls to ${to} are refused`);
    }
    const leg = this.legs.addLeg({
      legId,
      kind: 'outgoing',
      from,
      to,
      clientReference,
      setupCommandId: commandId,
      detectsMachine: params.detectMachine,
    });
    this.legs.emitEvent(leg, {type: 'leg.ringing', commandId});
    const ringTimeoutMs = params.ringTimeoutSeconds * SECOND_MS;
    this.legs.setTimer(leg, 'state', ringTimeoutMs, () => this.resolveDial(leg, 'noAnswer'));
    if (dialOutcome !== 'manual' && dialOutcome !== 'noAnswer') {
      this.legs.setTimer(leg, 'outcome', ringDurationMs, () => this.resolveDial(leg, dialOutcome));
    }
  }

  resolveDial(leg: Leg, outcome: DialOutcome): void {
    if (leg.kind !== 'outgoing' || leg.state !== 'ringing') {
      const message = `Leg ${leg.legId} must be outgoing and ringing, is ${leg.kind} and ${leg.state}`;
      throw new TelephonyError('refused', message);
    }
    if (outcome === 'answer' || outcome === 'machine') {
      this.answerOutgoingLeg(leg, outcome === 'machine' ? 'machine' : 'human');
    } else {
      this.endLeg(leg, outcome, leg.setupCommandId);
    }
  }

  answerIncomingLeg(leg: Leg, commandId: string): void {
    if (leg.kind !== 'incoming') {
      throw new TelephonyError('refused', `Leg ${leg.legId} must be incoming, is ${leg.kind}`);
    }
    if (leg.state === 'ringing') {
      this.markAnswered(leg, commandId);
    }
  }

  markAnswered(leg: Leg, commandId: string | null): void {
    this.legs.clearTimers(leg, ['state', 'outcome']);
    this.legs.updateLeg(leg, {state: 'answered', answeredAt: this.network.scheduler.getTime()});
    this.legs.emitEvent(leg, {type: 'leg.answered', commandId});
  }

  endLeg(leg: Leg, reason: LegEndReason, commandId: string | null = null): void {
    if (leg.state === 'ended') {
      return;
    }
    this.legs.clearTimers(leg);
    this.legs.setConference(leg, null);
    this.legs.updateLeg(leg, {
      state: 'ended',
      endedAt: this.network.scheduler.getTime(),
      endReason: reason,
      prompt: null,
      holdClip: null,
    });
    this.legs.emitEvent(leg, {type: 'leg.ended', commandId, reason, from: leg.from, to: leg.to});
    this.recorder.finishRecordings(leg);
  }

  private answerOutgoingLeg(leg: Leg, result: 'human' | 'machine'): void {
    const commandId = leg.setupCommandId;
    const {classificationDelayMs, talkDurationMs} = this.network.getBehavior(leg.to!);
    this.markAnswered(leg, commandId);
    if (leg.detectsMachine) {
      this.legs.setTimer(leg, 'outcome', classificationDelayMs, () =>
        this.legs.emitEvent(leg, {type: 'leg.classified', commandId, result}),
      );
    }
    if (result === 'machine') {
      const sound = {type: 'speech', text: MACHINE_GREETING, voice: 'system'} as const;
      this.legs.updateLeg(leg, {speechClip: {sound, startedAt: this.network.scheduler.getTime()}});
    }
    const durationMs = result === 'machine' ? MACHINE_CALL_DURATION_MS : talkDurationMs;
    if (durationMs !== null) {
      this.legs.setTimer(leg, 'state', durationMs, () => this.endLeg(leg, 'hangup'));
    }
  }
}
