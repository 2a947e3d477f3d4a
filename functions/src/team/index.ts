import type {ServerFeature} from '../server';
import {leaveWorkspace, removeMember, setMemberRole} from './members';
import {acceptInvitation, declineInvitation, listInvitations} from './receivedInvitations';
import {inviteMember, revokeInvitation} from './sentInvitations';

export {leaveAllWorkspaces} from './leaveAllWorkspaces';
export {sendInvitation} from './sentInvitations';

export const teamFeature: ServerFeature = {
  commandHandlers: {
    inviteMember,
    revokeInvitation,
    listInvitations,
    acceptInvitation,
    declineInvitation,
    setMemberRole,
    removeMember,
    leaveWorkspace,
  },
};
