import {applyCampaignRunResult, SECOND_MS, type Campaign, type CampaignRunResult} from '@domain';

import {
  getCollectionGroup,
  retryOnConflict,
  runForEachDocument,
  type DocumentHandler,
  type ServerContext,
  type WorkspaceContext,
} from '../server';
import {acquireLease, releaseLease, scheduleCampaignRun} from './campaignLease';
import {createCampaignMessages} from './createCampaignMessages';
import {sendCampaignBatch, type BatchResult} from './sendCampaignBatch';

/** A worker starts no new batch after this long, which leaves the rest of its lease to finish. */
const RUN_DURATION_MS = 30 * SECOND_MS;

async function processCampaign(
  context: WorkspaceContext,
  campaign: Campaign,
): Promise<CampaignRunResult> {
  const deadline = context.clock.now() + RUN_DURATION_MS;
  const hasAllMessages =
    campaign.isAudienceComplete || (await createCampaignMessages(context, campaign, deadline));

  let isScanning = false;
  while (hasAllMessages && context.clock.now() < deadline) {
    const result: BatchResult = await retryOnConflict(() =>
      sendCampaignBatch(context, campaign, isScanning),
    );
    if (result.type !== 'processed') {
      return result;
    }
    isScanning = result.claimedCount === 0;
  }
  return {type: 'interrupted'};
}

/** The lease only avoids redundant work. The per-message claims are what prevent duplicates. */
export const runCampaign: DocumentHandler = async (context, campaignId) => {
  const campaign = await acquireLease(context, campaignId);
  if (campaign) {
    const result = await processCampaign(context, campaign);
    await releaseLease(context, campaign, current =>
      applyCampaignRunResult(current, result, context.clock.now()),
    );
  }
};

/** Restarts campaigns whose timer was lost or whose worker stopped. */
export function restartOverdueCampaigns(context: ServerContext): Promise<void> {
  const campaigns = getCollectionGroup(context.firestore, 'campaigns');
  const overdueCampaigns = campaigns.where('nextRunAt', '<=', context.clock.now());
  return runForEachDocument(context, overdueCampaigns, scheduleCampaignRun);
}
