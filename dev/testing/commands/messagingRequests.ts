import {DAY_MS, type Campaign} from '@domain';

import type {RequestContext, RequestTable} from './createRequestContext';
import {buildCampaign, buildCampaignContent, buildCampaignTime} from '../../builders/campaigns';
import {buildMessage, buildMessageThread} from '../../builders/messages';

/** Stores a failed message in an unread thread that has a possible opt-out. */
async function prepareThread({admin, createId, createPhone, workspace}: RequestContext) {
  const message = buildMessage({
    id: createId(),
    phone: createPhone(),
    origin: 'member',
    state: 'failed',
  });
  const thread = buildMessageThread(message, {unreadCount: 1, possibleOptOutBody: 'No more texts'});
  await workspace.setDocument('messages', message.id, message);
  await workspace.setDocument('messageThreads', thread.id, thread);
  return {caller: admin, input: {threadId: thread.id, lastMessageId: message.id}};
}

async function prepareCampaign(
  {admin, createId, workspace}: RequestContext,
  state: Campaign['state'],
) {
  const campaign = buildCampaign({id: createId(), state, isAudienceComplete: true});
  await workspace.setDocument('campaigns', campaign.id, campaign);
  return {caller: admin, input: {campaignId: campaign.id}};
}

/** The audience is every contact of the workspace. */
async function prepareCampaignContent({addContact, clock}: RequestContext) {
  await addContact();
  return buildCampaignContent(buildCampaignTime(clock.now() + DAY_MS));
}

export const messagingRequests = {
  sendMessage: async ({admin, createId, addContact}) => ({
    caller: admin,
    input: {
      messageId: createId(),
      phone: (await addContact()).phone,
      numberId: 'london',
      body: 'Hello',
    },
  }),
  async retryMessage(context) {
    const {caller, input} = await prepareThread(context);
    return {caller, input: {messageId: input.lastMessageId}};
  },
  markThreadRead: prepareThread,
  async markThreadUnread(context) {
    const {caller, input} = await prepareThread(context);
    await context.runCommand(caller, 'markThreadRead', input);
    return {caller, input};
  },
  async resolvePossibleOptOut(context) {
    const {caller, input} = await prepareThread(context);
    return {caller, input: {threadId: input.threadId, isOptOut: true}};
  },
  async previewCampaign(context) {
    const content = await prepareCampaignContent(context);
    return {caller: context.admin, input: {...content, schedule: content}};
  },
  async scheduleCampaign(context) {
    const {caller, input} = await prepareCampaign(context, 'scheduled');
    return {caller, input: {...input, content: await prepareCampaignContent(context)}};
  },
  cancelCampaign: context => prepareCampaign(context, 'scheduled'),
  pauseCampaign: context => prepareCampaign(context, 'sending'),
  resumeCampaign: context => prepareCampaign(context, 'paused'),
} satisfies Partial<RequestTable>;
