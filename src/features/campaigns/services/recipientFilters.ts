import type {QueryFilter} from '@core/backend';
import {RECIPIENT_STATE_GROUPS, type CampaignCountName} from '@domain';

/** Returns the filters that select the recipients whom one of a campaign's counts covers. */
export function getRecipientFilters(
  campaignId: string,
  countName: CampaignCountName,
): QueryFilter<'messages'>[] {
  const campaignFilter = ['campaignId', '==', campaignId] as const;
  switch (countName) {
    case 'targeted':
      return [campaignFilter];
    case 'replied':
      return [campaignFilter, ['hasReply', '==', true]];
    case 'optedOut':
      return [campaignFilter, ['hasOptOut', '==', true]];
    default:
      return [campaignFilter, ['state', 'in', RECIPIENT_STATE_GROUPS[countName]]];
  }
}
