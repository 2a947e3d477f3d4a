import {MINUTE_MS, type EpochMs} from '../common';
import type {DialerSettings} from './dialerSession';
import type {SalePrediction} from './salePrediction';

export const OPEN_LEAD_STATES = ['pending', 'reserved', 'dialing'] as const;
export const LEAD_STATES = [...OPEN_LEAD_STATES, 'connected', 'unreached', 'excluded'] as const;
export type LeadState = (typeof LEAD_STATES)[number];

/** "noCallingHours": the calling hours of the number's time zones never overlap. */
export type LeadExclusion =
  'contactDeleted' | 'doNotCall' | 'blockedDestination' | 'noCallingHours';

export type LeadAttemptResult =
  'connected' | 'abandoned' | 'answeringMachine' | 'busy' | 'noAnswer' | 'failed' | 'skipped';

export interface LeadAttempt {
  at: EpochMs;
  result: LeadAttemptResult;
  /** Null for a skip. */
  callId: string | null;
  agentName: string | null;
  disposition: string | null;
}

/** One contact's progress in one session. Ids sort in the order of the lead list. */
export interface DialerLead {
  id: string;
  sessionId: string;
  contactId: string;
  /** name, phone and timezoneKey are copied from the contact again before each attempt. */
  name: string | null;
  phone: string;
  /** The time zones whose calling hours apply. See formatTimezoneKey. */
  timezoneKey: string;
  state: LeadState;
  exclusion: LeadExclusion | null;
  nextAttemptAt: EpochMs;
  attempts: LeadAttempt[];
  reservedAt: EpochMs | null;
  /** The agent who previews or dials the lead. Null in auto mode. */
  agentId: string | null;
  /** For the agent who previews the lead or speaks to it. Null while the model is learning. */
  prediction: SalePrediction | null;
}

export function formatTimezoneKey(timezones: string[]): string {
  return timezones.join(',');
}

export function parseTimezoneKey(timezoneKey: string): string[] {
  return timezoneKey.split(',');
}

export function isLeadOpen({state}: DialerLead): boolean {
  return OPEN_LEAD_STATES.some(openState => openState === state);
}

export function countDialAttempts({attempts}: DialerLead): number {
  return attempts.filter(({result}) => result !== 'skipped').length;
}

/** Skips are counted apart from calls, so that a skip uses up none of the lead's calls. */
export function hasAttemptsLeft(lead: DialerLead, maxAttempts: number): boolean {
  const dialCount = countDialAttempts(lead);
  return Math.max(dialCount, lead.attempts.length - dialCount) < maxAttempts;
}

/** Ends the lead's reservation. */
export function releaseLead(lead: DialerLead, state: LeadState = 'pending'): DialerLead {
  return {...lead, state, reservedAt: null, agentId: null, prediction: null};
}

export function excludeLead(lead: DialerLead, exclusion: LeadExclusion): DialerLead {
  return {...releaseLead(lead, 'excluded'), exclusion};
}

export function recordLeadAttempt(
  lead: DialerLead,
  attempt: LeadAttempt,
  {maxAttempts, retryDelayMinutes}: DialerSettings,
): DialerLead {
  const attemptedLead = {...lead, attempts: [...lead.attempts, attempt]};
  if (attempt.result === 'connected') {
    return releaseLead(attemptedLead, 'connected');
  }
  if (!hasAttemptsLeft(attemptedLead, maxAttempts)) {
    return releaseLead(attemptedLead, 'unreached');
  }
  return {...releaseLead(attemptedLead), nextAttemptAt: attempt.at + retryDelayMinutes * MINUTE_MS};
}
