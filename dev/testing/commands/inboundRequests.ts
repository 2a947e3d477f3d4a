import {ALWAYS_OPEN_HOURS, DEFAULT_QUEUE_SETTINGS} from '@domain';

import type {RequestContext, RequestTable} from './createRequestContext';
import {buildIvrNode, buildIvrTree} from '../../builders/calls';

const NUMBER_SEARCH = {
  country: 'GB',
  areaCode: '',
  capabilities: {voice: true, sms: false},
} as const;

async function prepareNumber<const Fields extends object>(
  {admin, addNumber}: RequestContext,
  fields: Fields,
) {
  return {caller: admin, input: {numberId: (await addNumber()).id, ...fields}};
}

async function prepareQueue({admin, createId, workspace}: RequestContext) {
  const queueId = createId();
  await workspace.addQueue({id: queueId, name: queueId});
  return {caller: admin, input: {queueId}};
}

async function prepareDraft(context: RequestContext) {
  const {caller, input} = await prepareQueue(context);
  const {id: menuId, revision} = await context.driver.publishMenu({id: context.createId()});
  const rootNode = buildIvrNode({
    options: [{digit: '1', target: {type: 'queue', id: input.queueId}}],
  });
  return {caller, input: {menuId, revision, draft: buildIvrTree(rootNode)}};
}

async function prepareSavedDraft(context: RequestContext) {
  const {caller, input} = await prepareDraft(context);
  const {revision} = await context.runCommand(caller, 'saveIvrDraft', input);
  return {caller, input: {menuId: input.menuId, revision}};
}

export const inboundRequests = {
  searchNumbers: async ({admin}) => ({caller: admin, input: NUMBER_SEARCH}),
  async purchaseNumber({admin, runCommand}) {
    const [offer] = await runCommand(admin, 'searchNumbers', NUMBER_SEARCH);
    return {caller: admin, input: {offer: offer!}};
  },
  assignNumber: context => prepareNumber(context, {target: {type: 'user', id: context.admin.id}}),
  setDefaultNumber: context => prepareNumber(context, {}),
  setBusinessHours: async ({admin, addNumber}) => ({
    caller: admin,
    input: {
      numberIds: [(await addNumber()).id],
      businessHours: {...ALWAYS_OPEN_HOURS, closedTarget: {type: 'user', id: admin.id}},
    },
  }),
  releaseNumber: context => prepareNumber(context, {}),
  async createQueue({admin, createId, addMember, addNumber}) {
    const [member, number] = await Promise.all([addMember(), addNumber()]);
    const queueId = createId();
    const settings = {...DEFAULT_QUEUE_SETTINGS, name: queueId, memberIds: [member.id]};
    return {caller: admin, input: {queueId, settings, numberIds: [number.id]}};
  },
  async updateQueue(context) {
    const {caller, input} = await prepareQueue(context);
    return {caller, input: {...input, addedMemberIds: [(await context.addMember()).id]}};
  },
  deleteQueue: prepareQueue,
  setMemberSkills: async ({admin, addMember}) => ({
    caller: admin,
    input: {userId: (await addMember()).id, skills: ['French']},
  }),
  createIvrMenu: async ({admin, createId}) => ({
    caller: admin,
    input: {menuId: createId(), name: 'Main menu'},
  }),
  saveIvrDraft: prepareDraft,
  publishIvrMenu: prepareSavedDraft,
  discardIvrDraft: prepareSavedDraft,
  deleteIvrMenu: prepareSavedDraft,
} satisfies Partial<RequestTable>;
