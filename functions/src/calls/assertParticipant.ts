import {CommandError, hasRole, type User} from '@domain';

/** The same check as the security rules apply to reading a call or a voicemail. */
export function assertParticipantOrSupervisor(
  member: User,
  {id, participantIds}: {id: string; participantIds: string[]},
): void {
  if (!hasRole(member.role, 'supervisor') && !participantIds.includes(member.id)) {
    throw new CommandError('permissionDenied', `User ${member.id} is not a participant of ${id}`);
  }
}
