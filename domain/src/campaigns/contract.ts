import {z} from 'zod';

import {audienceFilterSchema, type ExclusionCounts} from './audience';
import type {CampaignDocument} from './campaign';
import {campaignContentSchema, campaignScheduleSchema} from './campaignContent';
import type {MergeFields} from './mergeTags';
import type {DeliveryEstimate} from './pacing';
import {defineCommand} from '../api/defineCommand';
import {idSchema} from '../common';

export interface CampaignPreview {
  recipientCount: number;
  exclusions: ExclusionCounts;
  /** Up to AUDIENCE_SAMPLE_SIZE recipients, evenly spaced in phone order. */
  sample: (MergeFields & {phone: string})[];
  /** Null without a sender, a schedule or a recipient. */
  delivery: DeliveryEstimate | null;
}

const campaignInputSchema = z.object({campaignId: idSchema.max(64)});

export const campaignCommands = {
  previewCampaign: defineCommand({
    access: 'admin',
    workload: 'bulk',
    paidFeature: 'campaigns',
    input: z.object({
      audienceFilter: audienceFilterSchema,
      senderNumberId: idSchema.nullable(),
      schedule: campaignScheduleSchema.nullable(),
    }),
    output: z.custom<CampaignPreview>(),
  }),
  /** Creates a campaign, or replaces the caller's draft or a campaign that is still scheduled. */
  scheduleCampaign: defineCommand({
    access: 'admin',
    workload: 'bulk',
    paidFeature: 'campaigns',
    input: campaignInputSchema.extend({content: campaignContentSchema}),
  }),
  cancelCampaign: defineCommand({access: 'admin', input: campaignInputSchema}),
  pauseCampaign: defineCommand({access: 'admin', input: campaignInputSchema}),
  resumeCampaign: defineCommand({
    access: 'admin',
    paidFeature: 'campaigns',
    input: campaignInputSchema,
  }),
};

export type CampaignErrorCode =
  | 'campaignTooSoon'
  | 'campaignTimeNonexistent'
  | 'unknownMergeTag'
  | 'mergedMessageTooLong'
  | 'campaignAudienceEmpty'
  | 'campaignAudienceTooLarge'
  | 'campaignNotScheduled'
  | 'campaignNotSending'
  | 'campaignTestFailed';

export interface CampaignCollections {
  campaigns: CampaignDocument;
}
