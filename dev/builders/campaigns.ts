import {DateTime} from 'luxon';

import {
  createScheduledCampaign,
  EMPTY_AUDIENCE_FILTER,
  MINUTE_MS,
  resolveCampaignPeriod,
  type Campaign,
  type CampaignContent,
  type CampaignCounts,
  type CampaignDraft,
  type EpochMs,
} from '@domain';

import {TEST_TIME} from './workspace';

export const TEST_CAMPAIGN_LEAD_MS = 10 * MINUTE_MS;

/** Returns the schedule fields for the minute that contains scheduledAt. */
export function buildCampaignTime(scheduledAt: EpochMs, timezone = 'Europe/London') {
  const localTime = DateTime.fromMillis(scheduledAt, {zone: timezone}).toFormat(
    "yyyy-MM-dd'T'HH:mm",
  );
  return {localTime, timezone};
}

export function buildCampaignContent(overrides: Partial<CampaignContent> = {}): CampaignContent {
  return {
    name: 'January renewal',
    senderNumberId: 'london',
    audienceFilter: EMPTY_AUDIENCE_FILTER,
    body: 'Hi {first_name}, your plan renews soon. Reply STOP to opt out.',
    ...buildCampaignTime(TEST_TIME + TEST_CAMPAIGN_LEAD_MS),
    expiryHours: 24,
    ...overrides,
  };
}

export function buildCampaignDraft(overrides: Partial<CampaignDraft> = {}): CampaignDraft {
  return {
    ...buildCampaignContent(),
    id: 'renewal',
    state: 'draft',
    ownerId: 'maya',
    updatedAt: TEST_TIME,
    ...overrides,
  };
}

type CampaignOverrides = Partial<Omit<Campaign, 'counts'>> & {counts?: Partial<CampaignCounts>};

export function buildCampaign(overrides: CampaignOverrides = {}): Campaign {
  const fields = {...buildCampaignDraft(), ...overrides};
  const campaign = createScheduledCampaign({
    senderPhone: '+442079460100',
    expectedRecipientCount: 1,
    ...resolveCampaignPeriod(fields),
    ...fields,
  });
  return {...campaign, ...overrides, counts: {...campaign.counts, ...overrides.counts}};
}
