import type {WorkspaceErrorCode} from '@domain';

export const workspaceErrors: Record<WorkspaceErrorCode, string> = {
  dispositionLabelTaken: 'You already have an outcome with that name.',
  dispositionLimitReached: 'You can have up to {{limit, number}} outcomes, counting archived ones.',
  lastDisposition: 'Keep at least one outcome for agents to choose.',
  sendWindowEmpty: 'Pick a time later than the start.',
  trialLimitReached:
    'You’ve used all {{limit, number}} of your trials. You can still join a workspace by invitation.',
  workspaceHasCalls: 'A call is still in progress. Try again once it has ended.',
  workspaceHasMembers: 'Remove everyone else from the team first.',
};
