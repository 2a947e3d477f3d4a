import type {TeamErrorCode} from '@domain';

export const teamErrors: Record<TeamErrorCode, string> = {
  alreadyMember: 'That person is already on your team.',
  invitationLimitReached: 'You’ve sent {{limit, number}} invitations today. Try again tomorrow.',
  invitationUnavailable: 'That invitation has expired or was withdrawn. Ask for a new one.',
  lastAdmin: '{{workspaceName}} needs an admin. Make someone else an admin first.',
  leaveDuringCall: 'Finish your call and its wrap-up first.',
  seatLimitReached: 'Every seat on the plan is taken. An admin can free one or change the plan.',
  verifiedEmailRequired: 'Verify your email address first.',
};
