import {randomUUID} from 'node:crypto';

import type {DocumentReference, QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {MINUTE_MS, type Campaign, type EpochMs} from '@domain';

import {getCollection, retryOnConflict, scheduleTimer, type WorkspaceContext} from '../server';

/** A worker that has not released its lease after this long is presumed to have stopped. */
export const LEASE_DURATION_MS = 2 * MINUTE_MS;

function getCampaignRef(context: WorkspaceContext, campaignId: string) {
  return getCollection(context, 'campaigns').doc(campaignId) as DocumentReference<Campaign>;
}

/** runAt defaults to now. */
export function scheduleCampaignRun(
  context: WorkspaceContext,
  campaignId: string,
  runAt?: EpochMs,
): Promise<void> {
  return scheduleTimer(context, {
    name: 'runCampaign',
    workload: 'bulk',
    documentId: campaignId,
    runAt,
  });
}

/**
 * Commits the change that getChange returns, and returns the changed campaign. Returns null if
 * there is no change, or if the campaign is missing or is a draft.
 */
export function updateCampaign(
  context: WorkspaceContext,
  campaignId: string,
  getChange: (campaign: Campaign) => Partial<Campaign> | null,
): Promise<Campaign | null> {
  return retryOnConflict(async () => {
    const snapshot = await getCollection(context, 'campaigns').doc(campaignId).get();
    const campaign = snapshot.data();
    if (!campaign || campaign.state === 'draft') {
      return null;
    }
    const change = getChange(campaign);
    if (change) {
      await snapshot.ref.update(change, {lastUpdateTime: snapshot.updateTime});
    }
    return change && {...campaign, ...change};
  });
}

/** Returns null unless a run is due. A paused campaign's only run is the one that expires it. */
export function acquireLease(context: WorkspaceContext, campaignId: string) {
  return updateCampaign(context, campaignId, ({state, nextRunAt}) => {
    const now = context.clock.now();
    if (nextRunAt === null || nextRunAt > now) {
      return null;
    }
    return {
      state: state === 'scheduled' ? 'sending' : state,
      workerId: randomUUID(),
      nextRunAt: now + LEASE_DURATION_MS,
    };
  });
}

/** Returns the current document, or null if a pause or another worker has revoked the lease. */
export async function reloadLeasedCampaign(
  context: WorkspaceContext,
  {id, workerId}: Campaign,
): Promise<QueryDocumentSnapshot<Campaign> | null> {
  const snapshot = await getCampaignRef(context, id).get();
  return snapshot.data()?.workerId === workerId
    ? (snapshot as QueryDocumentSnapshot<Campaign>)
    : null;
}

/** Commits the result of a run and schedules the next one, unless the lease has been revoked. */
export async function releaseLease(
  context: WorkspaceContext,
  {id, workerId}: Campaign,
  getChange: (campaign: Campaign) => Partial<Campaign>,
): Promise<void> {
  const campaign = await updateCampaign(context, id, current =>
    current.workerId === workerId ? {...getChange(current), workerId: null} : null,
  );
  if (campaign?.nextRunAt) {
    await scheduleCampaignRun(context, id, campaign.nextRunAt);
  }
}
