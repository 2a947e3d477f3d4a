import type {EpochMs} from '../common';
import {NO_EXCLUSIONS, type ExclusionCounts} from './audience';
import type {CampaignContent, CampaignPeriod} from './campaignContent';
import {countCampaignMessages, type CampaignCounts} from './campaignCounts';

interface CampaignBase extends CampaignContent {
  id: string;
  /** The admin who last saved it. */
  ownerId: string;
  updatedAt: EpochMs;
}

/** Written by its owner. Scheduling replaces it with a Campaign, which only the server writes. */
export interface CampaignDraft extends CampaignBase {
  state: 'draft';
  finishedAt?: never;
}

/** Why due messages are not being sent. The worker tries again at nextRunAt. */
export type CampaignStallReason = 'carrierBusy' | 'dailyLimit' | 'notInPlan';

export interface Campaign extends CampaignBase, CampaignPeriod {
  state: 'scheduled' | 'sending' | 'paused' | 'done' | 'cancelled';
  /** Outlives the number's document. */
  senderPhone: string;
  /** The size of the audience when the campaign was scheduled. */
  expectedRecipientCount: number;
  counts: CampaignCounts;
  exclusions: ExclusionCounts;
  /** When it became done or cancelled. */
  finishedAt: EpochMs | null;

  /** The audience is evaluated in phone order. This is the last phone that has been committed. */
  audienceCursor: string | null;
  isAudienceComplete: boolean;
  /** The worker that holds the lease. It stops when this field no longer names it. */
  workerId: string | null;
  /** When a worker may next acquire the lease. While one holds it, this is the lease's expiry. */
  nextRunAt: EpochMs | null;
  stallReason: CampaignStallReason | null;
  /** The number of consecutive runs that have stalled. */
  stallCount: number;
}

export type CampaignDocument = Campaign | CampaignDraft;
export type CampaignState = CampaignDocument['state'];

export const UNFINISHED_CAMPAIGN_STATES: CampaignState[] = [
  'draft',
  'scheduled',
  'sending',
  'paused',
];

type ScheduledCampaignFields = CampaignBase &
  CampaignPeriod &
  Pick<Campaign, 'senderPhone' | 'expectedRecipientCount'>;

export function createScheduledCampaign(fields: ScheduledCampaignFields): Campaign {
  return {
    ...fields,
    state: 'scheduled',
    counts: countCampaignMessages([]),
    exclusions: NO_EXCLUSIONS,
    finishedAt: null,
    audienceCursor: null,
    isAudienceComplete: false,
    workerId: null,
    nextRunAt: fields.scheduledAt,
    stallReason: null,
    stallCount: 0,
  };
}
