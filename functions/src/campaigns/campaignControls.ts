import {CommandError, type Campaign, type CampaignErrorCode} from '@domain';

import {getCollection, loadDocument, type CommandHandler, type WorkspaceContext} from '../server';
import {scheduleCampaignRun, updateCampaign} from './campaignLease';

interface CampaignTransition {
  fromState: Campaign['state'];
  toState: Campaign['state'];
  /** Thrown if the campaign is in neither state. */
  errorCode: CampaignErrorCode;
  getChange: (campaign: Campaign) => Partial<Campaign>;
}

/** Revokes any worker's lease. Repeating a transition has no effect. */
async function applyTransition(
  context: WorkspaceContext,
  campaignId: string,
  {fromState, toState, errorCode, getChange}: CampaignTransition,
): Promise<void> {
  const campaign = await updateCampaign(context, campaignId, current =>
    current.state === fromState ? {...getChange(current), state: toState, workerId: null} : null,
  );
  if (!campaign) {
    const {state} = await loadDocument(getCollection(context, 'campaigns').doc(campaignId));
    if (state !== toState) {
      throw new CommandError(errorCode, `Campaign ${campaignId} is ${state}, not ${fromState}`);
    }
  } else if (campaign.nextRunAt !== null) {
    await scheduleCampaignRun(context, campaignId, campaign.nextRunAt);
  }
}

export const cancelCampaign: CommandHandler<'cancelCampaign'> = (context, {campaignId}) =>
  applyTransition(context, campaignId, {
    fromState: 'scheduled',
    toState: 'cancelled',
    errorCode: 'campaignNotScheduled',
    getChange: () => ({nextRunAt: null, finishedAt: context.clock.now()}),
  });

export const pauseCampaign: CommandHandler<'pauseCampaign'> = (context, {campaignId}) =>
  applyTransition(context, campaignId, {
    fromState: 'sending',
    toState: 'paused',
    errorCode: 'campaignNotSending',
    getChange: ({expiresAt}) => ({nextRunAt: expiresAt, stallReason: null, stallCount: 0}),
  });

export const resumeCampaign: CommandHandler<'resumeCampaign'> = (context, {campaignId}) =>
  applyTransition(context, campaignId, {
    fromState: 'paused',
    toState: 'sending',
    errorCode: 'campaignNotSending',
    getChange: () => ({nextRunAt: context.clock.now()}),
  });
