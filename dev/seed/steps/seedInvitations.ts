import {sendInvitation} from '@functions/team';

import type {SeedContext} from '../SeedContext';

/** Signing up with the invited address joins Northwind. */
export async function seedInvitations(context: SeedContext): Promise<void> {
  await sendInvitation(
    context,
    {email: 'riley@northwind.example', role: 'agent', skills: ['French'], queueIds: ['support']},
    context.users.find(({role}) => role === 'admin')!.name,
  );
}
