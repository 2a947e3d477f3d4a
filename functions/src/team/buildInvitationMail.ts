import {INVITATION_LIFETIME_DAYS, type Invitation, type Role} from '@domain';

import type {Mail} from '../mail/Mailer';

const ROLE_PHRASES: Record<Role, string> = {
  agent: 'an agent',
  supervisor: 'a supervisor',
  admin: 'an admin',
};

/** Holds no token: only an account that has verified the address can accept. */
export function buildInvitationMail(
  {email, role, inviterName}: Invitation,
  workspaceName: string,
): Mail {
  return {
    to: email,
    subject: `${inviterName} invited you to ${workspaceName} on Dialtide`,
    text: [
      `${inviterName} invited you to join ${workspaceName} as ${ROLE_PHRASES[role]}.`,
      `Open the Dialtide app, sign in or create an account with ${email}, then tap Join.`,
      `The invitation lasts ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
    ].join('\n\n'),
  };
}
