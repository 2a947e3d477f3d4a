import {DAY_MS, EMPTY_AUDIENCE_FILTER, MINUTE_MS, type CampaignContent} from '@domain';

export interface CampaignProfile extends Pick<CampaignContent, 'name' | 'body' | 'audienceFilter'> {
  id: string;
  /** The approximate start time, relative to the time of seeding. */
  startOffsetMs: number;
  /** Each is sent by a different recipient. */
  replies: string[];
  /** The campaign was paused after this many messages. */
  pausedAfterCount?: number;
}

export const HOLIDAY_CAMPAIGN: CampaignProfile = {
  id: 'holiday-hours',
  name: 'Holiday hours',
  body: 'Hi {first_name}, Northwind support is open 9:00-13:00 over the holidays. Reply STOP to opt out.',
  audienceFilter: EMPTY_AUDIENCE_FILTER,
  startOffsetMs: -18 * DAY_MS,
  replies: [
    'Thanks for letting me know!',
    'STOP',
    'Does that include the weekend?',
    'Unsubscribe',
    'HELP',
    'stop',
  ],
};

export const RENEWAL_CAMPAIGN: CampaignProfile = {
  id: 'renewal-reminder',
  name: 'Renewal reminder',
  body: 'Hi {first_name}, your Northwind plan renews at the end of the month. Reply STOP to opt out.',
  audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: ['renewal']},
  startOffsetMs: -DAY_MS,
  replies: [
    'Could you send the invoice to our finance team?',
    'Please stop texting me, email is fine',
    'We’d like to add five seats when it renews',
  ],
};

export const PRODUCT_CAMPAIGN: CampaignProfile = {
  id: 'product-update',
  name: 'Product update',
  body: 'Hi {first_name}, Northwind can now deliver to {company} on the same day. Reply STOP to opt out.',
  audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: ['lead']},
  startOffsetMs: -20 * MINUTE_MS,
  pausedAfterCount: 70,
  replies: ['Great news, what’s the cut-off time?'],
};

export const WEBINAR_CAMPAIGN: CampaignProfile = {
  id: 'webinar-reminder',
  name: 'Webinar reminder',
  body: 'Hi {first_name}, your Northwind webinar is tomorrow at 2pm London time. Reply STOP to opt out.',
  audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: ['webinar']},
  startOffsetMs: 3 * DAY_MS,
  replies: [],
};

export const SURVEY_CAMPAIGN: CampaignProfile = {
  id: 'customer-survey',
  name: 'Customer survey',
  body: 'Hi {first_name}, how likely are you to recommend Northwind, from 0 to 10? Reply STOP to opt out.',
  audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: ['customer']},
  startOffsetMs: -22 * DAY_MS,
  replies: [],
};

export const WIN_BACK_DRAFT = {
  id: 'win-back-offer',
  name: 'Win-back offer',
  body: 'Hi {first_name}, come back to Northwind this month and get 20% off. Reply STOP to opt out.',
  audienceFilter: {...EMPTY_AUDIENCE_FILTER, tags: ['trial']},
};

/** Keyed by contact id. A line without authorId is the customer's. */
export const MESSAGE_THREADS: Record<
  string,
  {minutesAgo: number; body: string; authorId?: string}[]
> = {
  ana: [
    {minutesAgo: 55, body: 'Can I move to the annual plan before it renews?'},
    {minutesAgo: 31, body: 'Of course. Can I call you a little later?', authorId: 'maya'},
    {minutesAgo: 4, body: 'Yes, that works.'},
  ],
  lena: [
    {minutesAgo: 190, body: 'Hi Lena, I have emailed you the annual quote.', authorId: 'tom'},
    {minutesAgo: 48, body: 'Got it, thank you.'},
    {minutesAgo: 47, body: 'Our board meets next week. I will confirm after that.'},
  ],
  daniel: [
    {minutesAgo: 130, body: 'Has my replacement shipped yet?'},
    {minutesAgo: 124, body: 'It has, and it arrives in two working days.', authorId: 'maya'},
  ],
  omar: [
    {minutesAgo: 1600, body: 'Hi Omar, how is the trial going?', authorId: 'tom'},
    {minutesAgo: 1540, body: 'Really well. Can we have another week?'},
    {minutesAgo: 1532, body: 'Done, you have seven more days.', authorId: 'tom'},
  ],
};
