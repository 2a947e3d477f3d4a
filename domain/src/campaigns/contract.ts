export const campaignCommands = {};

export type CampaignErrorCode = never;

export interface CampaignCollections {}
