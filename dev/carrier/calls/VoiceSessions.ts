import {randomUUID} from 'node:crypto';

import type {EpochMs, TelephonyParams, VoiceSession} from '@domain';
import {TelephonyError} from '@functions/telephony';

import {hasMedia} from './audioRouting';
import type {Leg} from './Leg';
import type {LegRegistry} from './LegRegistry';
import type {Signaling} from './Signaling';
import {MEDIA_RECOVERY_TIMEOUT_MS, VOICE_SESSION_TTL_MS} from '../carrier.config';
import type {Network} from '../simulation/Network';

/** Issues tokens for app legs and tracks whether their media is connected. */
export class VoiceSessions {
  isAutoConnectEnabled = false;
  private readonly sessionsByToken = new Map<string, {legId: string; expiresAt: EpochMs}>();

  constructor(
    private readonly network: Network,
    private readonly legs: LegRegistry,
    private readonly signaling: Signaling,
    private readonly publicUrl: string,
  ) {}

  createSession(params: TelephonyParams<'createVoiceSession'>): VoiceSession {
    const {legId, clientReference, commandId} = params;
    const leg = this.legs.hasLeg(legId)
      ? this.getAppLeg(legId)
      : this.legs.addLeg({legId, kind: 'app', from: null, to: null, clientReference});
    this.legs.updateLeg(leg, {clientReference, setupCommandId: commandId});
    if (leg.state === 'ringing') {
      this.legs.setTimer(leg, 'state', VOICE_SESSION_TTL_MS, () =>
        this.signaling.endLeg(leg, 'noAnswer', commandId),
      );
    }
    if (this.isAutoConnectEnabled) {
      this.connectMedia(leg);
    }
    const token = randomUUID();
    const expiresAt = this.network.scheduler.getTime() + VOICE_SESSION_TTL_MS;
    this.sessionsByToken.set(token, {legId, expiresAt});
    return {url: `${this.publicUrl}/voice`, token, expiresAt, iceServers: []};
  }

  /** Each token can be redeemed once. */
  redeemToken(token: string): Leg {
    const session = this.sessionsByToken.get(token);
    this.sessionsByToken.delete(token);
    if (!session || session.expiresAt <= this.network.scheduler.getTime()) {
      throw new TelephonyError('refused', 'The voice session token is unknown, used or expired');
    }
    return this.getAppLeg(session.legId);
  }

  getAppLeg(legId: string): Leg {
    const leg = this.legs.getActiveLeg(legId);
    if (leg.kind !== 'app') {
      throw new TelephonyError('refused', `Leg ${legId} must be an app leg, is ${leg.kind}`);
    }
    return leg;
  }

  /** Emits leg.answered for the first connection and leg.mediaRestored after a loss. */
  connectMedia(leg: Leg): void {
    if (leg.state === 'ringing') {
      this.signaling.markAnswered(leg, leg.setupCommandId);
    } else if (leg.state === 'answered' && leg.isMediaLost) {
      this.legs.clearTimers(leg, ['state']);
      this.legs.updateLeg(leg, {isMediaLost: false});
      this.legs.emitEvent(leg, {type: 'leg.mediaRestored', commandId: null});
    }
  }

  dropMedia(leg: Leg): void {
    if (!hasMedia(leg)) {
      return;
    }
    this.legs.updateLeg(leg, {isMediaLost: true});
    this.legs.emitEvent(leg, {type: 'leg.mediaLost', commandId: null});
    this.legs.setTimer(leg, 'state', MEDIA_RECOVERY_TIMEOUT_MS, () =>
      this.signaling.endLeg(leg, 'failed'),
    );
  }
}
