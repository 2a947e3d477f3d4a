import type {CampaignErrorCode} from '@domain';

export const campaignErrors: Record<CampaignErrorCode, string> = {
  campaignTooSoon: 'Pick a time at least {{minutes}} minutes from now.',
  campaignTimeNonexistent: 'The clocks skip that time on that day. Pick another.',
  unknownMergeTag: '{{tag}} isn’t a merge tag. Use {first_name}, {last_name} or {company}.',
  mergedMessageTooLong:
    'With the details of {{name}} filled in, the text is over {{limit, number}} characters. Shorten it.',
  campaignAudienceEmpty: 'No one would get this campaign. Change the audience.',
  campaignAudienceTooLarge:
    'A campaign can reach up to {{limit, number}} people. Narrow the audience.',
  campaignNotScheduled:
    'This campaign has already started or was canceled, so it can’t be changed.',
  campaignNotSending: 'This campaign isn’t sending anymore.',
  campaignTestFailed: 'The test wasn’t sent. {{reason}}.',
};
