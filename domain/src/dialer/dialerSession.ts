import {sum} from 'es-toolkit';
import {z} from 'zod';

import type {EpochMs} from '../common';
import {
  LEAD_RETRY_DELAYS_MINUTES,
  MAX_DIAL_RATIO,
  MAX_LEAD_ATTEMPT_COUNT,
  MIN_DIAL_RATIO,
} from './dialer.config';

export const DIALER_MODES = ['preview', 'auto'] as const;
export type DialerMode = (typeof DIALER_MODES)[number];

export const dialerSettingsSchema = z.object({
  mode: z.enum(DIALER_MODES),
  dialRatio: z.number().min(MIN_DIAL_RATIO).max(MAX_DIAL_RATIO),
  maxAttempts: z.int().min(1).max(MAX_LEAD_ATTEMPT_COUNT),
  retryDelayMinutes: z.literal(LEAD_RETRY_DELAYS_MINUTES),
});
export type DialerSettings = z.infer<typeof dialerSettingsSchema>;

export const DEFAULT_DIALER_SETTINGS: DialerSettings = {
  mode: 'preview',
  dialRatio: 1.5,
  maxAttempts: 3,
  retryDelayMinutes: 60,
};

export interface DialerCounters {
  dialed: number;
  connected: number;
  /** Calls that a person answered and no agent took. */
  abandoned: number;
  converted: number;
}

/** A session is "draft" until the first agent starts, and "paused" whenever no agent is in it. */
export type DialerSessionState = 'draft' | 'running' | 'paused' | 'finished';

export interface DialerSession extends DialerSettings {
  id: string;
  leadListId: string;
  /** The name of the lead list. */
  name: string;
  state: DialerSessionState;
  counters: DialerCounters;
  leadCount: number;
  /** The number of open leads by DialerLead.timezoneKey. */
  openLeadCounts: Record<string, number>;
  createdAt: EpochMs;
  finishedAt: EpochMs | null;
}

/** Also true between the closing of the last lead and the run that stores the state. */
export function isSessionFinished(session: DialerSession): boolean {
  return session.state === 'finished' || countOpenLeads(session) === 0;
}

export function countOpenLeads({openLeadCounts}: DialerSession): number {
  return sum(Object.values(openLeadCounts));
}
