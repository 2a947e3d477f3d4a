import type {CampaignErrorCode} from '@domain';

export const campaignErrors: Record<CampaignErrorCode, string> = {};
