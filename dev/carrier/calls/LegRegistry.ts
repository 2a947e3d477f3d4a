import {TelephonyError} from '@functions/telephony';

import {listPeerLegs, listRouteClips, listTrackRoutes} from './audioRouting';
import {createLeg, type Leg, type LegIdentity, type LegTimerName} from './Leg';
import type {ConferenceMembership} from '../control/types';
import type {DistributiveOmit, EventPayload, Network} from '../simulation/Network';

type LegEventPayload = DistributiveOmit<
  Extract<EventPayload, {legId: string}>,
  'legId' | 'clientReference'
>;

/** Stores legs and keeps their conferences, timers and audio tracks consistent. */
export class LegRegistry {
  private readonly legs = new Map<string, Leg>();
  private readonly conferences = new Map<string, Set<Leg>>();

  constructor(private readonly network: Network) {}

  addLeg(fields: LegIdentity & Partial<Leg>): Leg {
    if (this.hasLeg(fields.legId)) {
      throw new TelephonyError('refused', `Leg ${fields.legId} already exists`);
    }
    const leg = createLeg(fields, this.network.scheduler.getTime());
    this.legs.set(leg.legId, leg);
    return leg;
  }

  hasLeg(legId: string): boolean {
    return this.legs.has(legId);
  }

  listLegs(): Leg[] {
    return [...this.legs.values()];
  }

  getLeg(legId: string): Leg {
    const leg = this.legs.get(legId);
    if (!leg) {
      throw new TelephonyError('notFound', `Leg ${legId} does not exist`);
    }
    return leg;
  }

  getActiveLeg(legId: string): Leg {
    const leg = this.getLeg(legId);
    if (leg.state === 'ended') {
      throw new TelephonyError('notFound', `Leg ${legId} has ended with reason ${leg.endReason}`);
    }
    return leg;
  }

  /** Every change that affects what any leg hears must go through this method. */
  updateLeg(leg: Leg, change: Partial<Leg>): void {
    Object.assign(leg, change);
    this.updateTracks([leg, ...listPeerLegs(leg)]);
  }

  setConference(leg: Leg, conference: ConferenceMembership | null): void {
    const previousPeers = listPeerLegs(leg);
    leg.conferenceLegs?.delete(leg);
    if (leg.conference && previousPeers.length === 0) {
      this.conferences.delete(leg.conference.conferenceId);
    }
    let conferenceLegs: Set<Leg> | null = null;
    if (conference) {
      conferenceLegs = this.conferences.get(conference.conferenceId) ?? new Set();
      this.conferences.set(conference.conferenceId, conferenceLegs.add(leg));
    }
    this.updateLeg(leg, {conference, conferenceLegs});
    this.updateTracks(previousPeers);
  }

  /** Replaces the leg's timer of the same name. */
  setTimer(leg: Leg, name: LegTimerName, delayMs: number, callback: () => void): void {
    this.clearTimers(leg, [name]);
    leg.timers.set(name, this.network.scheduler.scheduleTask(delayMs, callback));
  }

  clearTimers(leg: Leg, names: LegTimerName[] = [...leg.timers.keys()]): void {
    for (const name of names) {
      this.network.scheduler.cancelTask(leg.timers.get(name));
      leg.timers.delete(name);
    }
  }

  emitEvent({legId, clientReference}: Leg, payload: LegEventPayload): void {
    this.network.emitEvent({...payload, legId, clientReference});
  }

  private updateTracks(legs: Leg[]): void {
    const now = this.network.scheduler.getTime();
    for (const route of legs.flatMap(listTrackRoutes)) {
      route.track.setClips(listRouteClips(route), now);
    }
  }
}
