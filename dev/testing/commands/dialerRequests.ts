import {range} from 'es-toolkit';

import {DEFAULT_DIALER_SETTINGS, type DialerSettings} from '@domain';
import {queryActiveLeads} from '@functions/dialer/dialerDocuments';
import {loadDocuments} from '@functions/server';

import type {RequestContext, RequestTable} from './createRequestContext';

const LEAD_COUNT = 3;

async function prepareLeadList({admin, addContact, createId, runCommand}: RequestContext) {
  const contacts = await Promise.all(range(LEAD_COUNT).map(addContact));
  const fields = {name: 'Leads', tags: [], contactIds: contacts.map(({id}) => id)};
  const input = {leadListId: createId(), fields};
  await runCommand(admin, 'saveLeadList', input);
  return {caller: admin, input};
}

async function prepareNewSession(
  context: RequestContext,
  mode: DialerSettings['mode'] = 'preview',
) {
  const {caller, input} = await prepareLeadList(context);
  const settings = {...DEFAULT_DIALER_SETTINGS, mode};
  return {caller, input: {sessionId: context.createId(), leadListId: input.leadListId, settings}};
}

async function prepareSession(context: RequestContext, mode?: DialerSettings['mode']) {
  const {caller, input} = await prepareNewSession(context, mode);
  await context.runCommand(caller, 'createDialerSession', input);
  return {caller: await context.addMember('admin'), input: {sessionId: input.sessionId}};
}

async function prepareRunningSession(context: RequestContext) {
  const {caller, input} = await prepareSession(context);
  await context.runCommand(caller, 'startPreviewDialing', input);
  return {caller, input};
}

async function prepareReservedLead(context: RequestContext) {
  const {caller, input} = await prepareRunningSession(context);
  const [lead] = await loadDocuments(queryActiveLeads(context.workspace, input.sessionId));
  return {caller, input: {leadId: lead!.id, callId: context.createId()}};
}

export const dialerRequests = {
  async saveLeadList(context) {
    const {caller, input} = await prepareLeadList(context);
    input.fields.contactIds.pop();
    return {caller, input};
  },
  deleteLeadList: prepareLeadList,
  createDialerSession: prepareNewSession,
  async updateDialerSession(context) {
    const {caller, input} = await prepareRunningSession(context);
    return {caller, input: {...input, changes: {maxAttempts: 5}}};
  },
  pauseDialerSession: prepareRunningSession,
  finishDialerSession: prepareRunningSession,
  async deleteDialerSession(context) {
    const {caller, input} = await prepareSession(context);
    await context.runCommand(caller, 'finishDialerSession', input);
    return {caller, input};
  },
  startPreviewDialing: prepareSession,
  startAutoDialing: context => prepareSession(context, 'auto'),
  async renewDialerLeg(context) {
    const {caller, input} = await prepareSession(context, 'auto');
    await context.runCommand(caller, 'startAutoDialing', input);
    return {caller, input: {}};
  },
  async pauseDialing(context) {
    const {caller} = await prepareRunningSession(context);
    return {caller, input: {isImmediate: true}};
  },
  callLead: prepareReservedLead,
  skipLead: prepareReservedLead,
} satisfies Partial<RequestTable>;
