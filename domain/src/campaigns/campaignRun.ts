import type {EpochMs} from '../common';
import type {Campaign, CampaignStallReason} from './campaign';
import {getSendBackoffMs} from '../messages/delivery';

/** Why a worker stopped. */
export type CampaignRunResult =
  /** Its time ran out or its lease was revoked. */
  | {type: 'interrupted'}
  /** Every remaining message is held, deferred or claimed until nextDueAt or later. */
  | {type: 'idle'; nextDueAt: EpochMs}
  | {type: 'stalled'; stallReason: CampaignStallReason; retryAfterMs: number}
  | {type: 'complete'};

const NO_STALL = {stallReason: null, stallCount: 0};

export function applyCampaignRunResult(
  campaign: Campaign,
  result: CampaignRunResult,
  now: EpochMs,
): Partial<Campaign> {
  switch (result.type) {
    case 'interrupted':
      return {nextRunAt: now};
    case 'idle':
      return {...NO_STALL, nextRunAt: result.nextDueAt};
    case 'complete':
      return {...NO_STALL, state: 'done', finishedAt: now, nextRunAt: null};
    case 'stalled': {
      const stallCount = campaign.stallCount + 1;
      const retryAt = now + getSendBackoffMs(stallCount, result.retryAfterMs);
      return {
        stallReason: result.stallReason,
        stallCount,
        nextRunAt: Math.min(retryAt, campaign.expiresAt),
      };
    }
  }
}
