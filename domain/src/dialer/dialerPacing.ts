import {MAX_ABANDON_RATE, MIN_DIAL_RATIO} from './dialer.config';
import type {DialerCounters, DialerSession} from './dialerSession';

type PacedSession = Pick<DialerSession, 'dialRatio' | 'counters'>;

/** Returns how many more connected calls bring the abandon rate down to MAX_ABANDON_RATE. */
export function countConnectionsUntilFullRatio({connected, abandoned}: DialerCounters): number {
  return Math.max(0, Math.ceil(abandoned / MAX_ABANDON_RATE) - abandoned - connected);
}

export function getEffectiveDialRatio({dialRatio, counters}: PacedSession): number {
  return countConnectionsUntilFullRatio(counters) > 0 ? MIN_DIAL_RATIO : dialRatio;
}

/** Returns how many calls the auto dialer keeps in flight. */
export function getCallCapacity(session: PacedSession, readyAgentCount: number): number {
  return Math.floor(readyAgentCount * getEffectiveDialRatio(session));
}
