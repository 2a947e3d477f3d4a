import {DateTime} from 'luxon';
import {z} from 'zod';

import {audienceFilterSchema} from './audience';
import {MAX_CAMPAIGN_EXPIRY_HOURS, MIN_CAMPAIGN_LEAD_MINUTES} from './campaigns.config';
import {findMergeTags} from './mergeTags';
import {CommandError} from '../api/CommandError';
import {HOUR_MS, idSchema, MINUTE_MS, nameSchema, timezoneSchema, type EpochMs} from '../common';
import {getMessageLengthError} from '../messages/messageLength';

export const campaignScheduleSchema = z.object({
  /** The wall-clock start time in timezone, as yyyy-MM-ddTHH:mm. */
  localTime: z.iso.datetime({local: true, precision: -1}),
  timezone: timezoneSchema,
  /** Messages that are still unsent this long after the start time expire. */
  expiryHours: z.int().min(1).max(MAX_CAMPAIGN_EXPIRY_HOURS),
});
export type CampaignSchedule = z.infer<typeof campaignScheduleSchema>;

/** What an admin edits. In a draft, a string field that is not filled in yet is empty. */
export const campaignContentSchema = campaignScheduleSchema.extend({
  name: nameSchema,
  senderNumberId: z.string().min(1).pipe(idSchema),
  audienceFilter: audienceFilterSchema,
  body: z.string().trim().min(1),
});
export type CampaignContent = z.infer<typeof campaignContentSchema>;

export const CAMPAIGN_CONTENT_FIELDS = campaignContentSchema.keyof().options;

export interface CampaignPeriod {
  scheduledAt: EpochMs;
  expiresAt: EpochMs;
}

function parseLocalTime({localTime, timezone}: CampaignSchedule): DateTime {
  return DateTime.fromISO(localTime, {zone: timezone});
}

/** A localTime that occurs twice in timezone resolves to its first occurrence. */
export function resolveCampaignPeriod(schedule: CampaignSchedule): CampaignPeriod {
  const occurrences = parseLocalTime(schedule).getPossibleOffsets();
  const scheduledAt = Math.min(...occurrences.map(time => time.toMillis()));
  return {scheduledAt, expiresAt: scheduledAt + schedule.expiryHours * HOUR_MS};
}

export function getCampaignScheduleError(
  schedule: CampaignSchedule,
  now: EpochMs,
): CommandError | null {
  // Luxon moves a time inside a daylight-saving gap forward instead of rejecting it.
  if (!parseLocalTime(schedule).toISO()?.startsWith(schedule.localTime)) {
    return new CommandError(
      'campaignTimeNonexistent',
      `localTime ${schedule.localTime} does not exist in timezone ${schedule.timezone}`,
    );
  }
  const {scheduledAt} = resolveCampaignPeriod(schedule);
  const minScheduledAt = now + MIN_CAMPAIGN_LEAD_MINUTES * MINUTE_MS;
  if (scheduledAt < minScheduledAt) {
    return new CommandError(
      'campaignTooSoon',
      `scheduledAt must be >= ${minScheduledAt}, received ${scheduledAt}`,
      {minutes: MIN_CAMPAIGN_LEAD_MINUTES},
    );
  }
  return null;
}

export function getCampaignBodyError(body: string): CommandError | null {
  const tag = findMergeTags(body).find(({isKnown}) => !isKnown)?.text;
  return tag
    ? new CommandError('unknownMergeTag', `body contains the unknown merge tag ${tag}`, {tag})
    : getMessageLengthError(body);
}
