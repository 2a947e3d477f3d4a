import {
  getCampaignBatchSize,
  getCampaignSendDurationMs,
  getSendBackoffMs,
  MAX_CAMPAIGN_BATCH_SIZE,
  type Campaign,
  type CampaignRunResult,
} from '@domain';

import {findSmsSender, postponeCampaignSends, waitForSendSlot} from '../messages';
import {getCollection, type WorkspaceContext} from '../server';
import {reloadLeasedCampaign} from './campaignLease';
import {claimDueMessages} from './claimDueMessages';
import {deliverCampaignMessages} from './deliverCampaignMessages';

export type BatchResult = {type: 'processed'; claimedCount: number} | CampaignRunResult;

/**
 * Claims, submits and records at most one second's worth of messages. With isScanning it inspects
 * as many due messages as one commit allows, to hold or expire a long run of them quickly.
 */
export async function sendCampaignBatch(
  context: WorkspaceContext,
  campaign: Campaign,
  isScanning: boolean,
): Promise<BatchResult> {
  const sender = await findSmsSender(context, campaign.senderNumberId);
  const batchSize = sender ? getCampaignBatchSize(sender.messagesPerSecond) : 0;
  const {docs} = await getCollection(context, 'messages')
    .where('campaignId', '==', campaign.id)
    .where('dueAt', '>', 0)
    .orderBy('dueAt')
    .limit(isScanning || !sender ? MAX_CAMPAIGN_BATCH_SIZE : batchSize)
    .get();
  const dueSnapshots = docs.filter(snapshot => snapshot.get('dueAt') <= context.clock.now());
  if (dueSnapshots.length === 0) {
    return docs[0] ? {type: 'idle', nextDueAt: docs[0].get('dueAt')} : {type: 'complete'};
  }

  if (sender) {
    const messageCount = Math.min(dueSnapshots.length, batchSize);
    const durationMs = getCampaignSendDurationMs(messageCount, sender.messagesPerSecond);
    await waitForSendSlot(context, sender.id, durationMs);
  }
  const campaignSnapshot = await reloadLeasedCampaign(context, campaign);
  if (!campaignSnapshot) {
    return {type: 'interrupted'};
  }

  // A failing carrier is probed with one message, so an outage cannot leave many unconfirmed.
  const previousStallReason = campaignSnapshot.data().stallReason;
  const claimLimit = previousStallReason === 'carrierBusy' ? Math.min(1, batchSize) : batchSize;
  const {claimedMessages, stallReason} = await claimDueMessages(
    context,
    campaign,
    dueSnapshots,
    claimLimit,
  );
  if (stallReason) {
    return {type: 'stalled', stallReason, retryAfterMs: 0};
  }
  if (!sender || claimedMessages.length === 0) {
    return {type: 'processed', claimedCount: 0};
  }

  const {isCarrierResponsive, retryAfterMs} = await deliverCampaignMessages(
    context,
    claimedMessages,
    sender.e164,
  );
  if (!isCarrierResponsive) {
    return {type: 'stalled', stallReason: 'carrierBusy', retryAfterMs: retryAfterMs ?? 0};
  }
  if (retryAfterMs !== null) {
    await postponeCampaignSends(context, sender.id, getSendBackoffMs(1, retryAfterMs));
  }
  if (previousStallReason) {
    await campaignSnapshot.ref.update({stallReason: null, stallCount: 0});
  }
  return {type: 'processed', claimedCount: claimedMessages.length};
}
