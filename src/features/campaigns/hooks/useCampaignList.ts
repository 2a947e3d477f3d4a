import {orderBy} from 'es-toolkit';

import {combineResults, useCollection, usePagedCollection} from '@core/data';
import {useHasRole, useSession} from '@core/session';
import {UNFINISHED_CAMPAIGN_STATES, type Campaign, type CampaignDocument} from '@domain';
import {matchesSearch} from '@shared/utils';

/** Firestore has no text search, so a search filters this many of the latest finished campaigns. */
const SEARCH_PAGE_SIZE = 500;

export interface CampaignGroups {
  active: Campaign[];
  /** Scheduled campaigns, soonest first, then the user's own drafts. */
  upcoming: CampaignDocument[];
  finished: CampaignDocument[];
}

export function useCampaignList(searchText: string) {
  const {userId} = useSession();
  const isAdmin = useHasRole('admin');
  const unfinished = useCollection('campaigns', {
    where: [['state', 'in', UNFINISHED_CAMPAIGN_STATES]],
  });
  const finished = usePagedCollection(
    'campaigns',
    {
      where: [['finishedAt', '>', 0]],
      orderBy: [['finishedAt', 'desc']],
    },
    searchText ? SEARCH_PAGE_SIZE : undefined,
  );
  const result = combineResults({unfinished, finished});
  const isMatch = ({name}: CampaignDocument) => matchesSearch(name, searchText);

  function groupUnfinished(campaigns: CampaignDocument[]): Omit<CampaignGroups, 'finished'> {
    const drafts = campaigns.filter(
      ({state, ownerId}) => isAdmin && state === 'draft' && ownerId === userId,
    );
    const others = orderBy(
      campaigns.filter(campaign => campaign.state !== 'draft'),
      ['scheduledAt'],
      ['asc'],
    );
    return {
      active: others.filter(({state}) => state !== 'scheduled'),
      upcoming: [
        ...others.filter(({state}) => state === 'scheduled'),
        ...orderBy(drafts, ['updatedAt'], ['desc']),
      ],
    };
  }

  return {
    ...result,
    data: result.data && {
      ...groupUnfinished(result.data.unfinished.filter(isMatch)),
      finished: result.data.finished.filter(isMatch),
    },
    loadMore: finished.loadMore,
    isLoadingMore: finished.isLoadingMore,
  };
}
