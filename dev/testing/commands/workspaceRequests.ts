import type {InvitationInput} from '@domain';
import {deriveDocumentId} from '@functions/team/identity';

import type {RequestContext, RequestTable} from './createRequestContext';
import {createWorkspaceFixture} from '../../builders/WorkspaceFixture';

function buildInvitationInput(email: string): InvitationInput {
  return {email, role: 'agent', skills: [], queueIds: []};
}

async function prepareInvitation({admin, addAccount, runCommand}: RequestContext) {
  const caller = await addAccount();
  await runCommand(admin, 'inviteMember', buildInvitationInput(caller.email));
  return {caller, input: {workspaceId: admin.workspaceId}};
}

async function prepareMembership({addAccount, workspace}: RequestContext) {
  const caller = await addAccount();
  await workspace.addUser({id: caller.uid});
  return {caller, input: {workspaceId: workspace.workspaceId}};
}

export const workspaceRequests = {
  listMemberships: async context => ({...(await prepareMembership(context)), input: {}}),
  selectWorkspace: prepareMembership,
  inviteMember: async ({admin, createId}) => ({
    caller: admin,
    input: buildInvitationInput(`${createId()}@northwind.example`),
  }),
  async revokeInvitation(context) {
    const {email} = (await prepareInvitation(context)).caller;
    return {caller: context.admin, input: {invitationId: deriveDocumentId(email)}};
  },
  listInvitations: async context => ({...(await prepareInvitation(context)), input: {}}),
  acceptInvitation: prepareInvitation,
  declineInvitation: prepareInvitation,
  setMemberRole: async ({admin, addMember}) => ({
    caller: admin,
    input: {userId: (await addMember()).id, role: 'supervisor'},
  }),
  removeMember: async ({admin, addMember}) => ({
    caller: admin,
    input: {userId: (await addMember()).id},
  }),
  leaveWorkspace: async ({addMember}) => ({caller: await addMember(), input: {}}),
  createWorkspace: async ({addAccount, createId}) => ({
    caller: await addAccount(),
    input: {
      requestId: createId(),
      name: 'Contoso',
      timezone: 'Europe/London',
      defaultCountry: 'GB',
    },
  }),
  updateWorkspace: async ({admin}) => ({caller: admin, input: {helpText: 'Call us.'}}),
  async saveDisposition({admin, createId}) {
    const id = createId();
    return {caller: admin, input: {id, label: id, isConversion: false, isArchived: false}};
  },
  async deleteWorkspace({firestore, createId}) {
    const emptyWorkspace = await createWorkspaceFixture(firestore, {workspace: {id: createId()}});
    return {caller: await emptyWorkspace.addUser({role: 'admin'}), input: {}};
  },
  getPlanCatalog: async ({admin}) => ({caller: admin, input: {}}),
  purchasePlan: async ({admin}) => ({caller: admin, input: {planId: 'business'}}),
  restorePlan: async ({admin}) => ({caller: admin, input: {}}),
} satisfies Partial<RequestTable>;
