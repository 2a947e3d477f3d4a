import {screen, waitFor} from '@testing-library/react-native';

import {TEST_TIME} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import type {InvitationInput} from '@domain';

import {TeamScreen} from './TeamScreen';

const input: InvitationInput = {
  email: 'riley@example.com',
  role: 'supervisor',
  skills: ['French'],
  queueIds: [],
};

async function chooseInvitationAction(name: RegExp) {
  const invitation = {
    ...input,
    id: 'riley',
    workspaceId: 'northwind',
    inviterName: 'Alex',
    expiresAt: TEST_TIME,
  };
  const {user, backend} = await renderScreen(TeamScreen, {
    member: {role: 'admin'},
    documents: {invitations: [invitation]},
    commands: {inviteMember: () => ({isMailSent: true})},
  });
  await user.press(screen.getByRole('button', {name: /riley@example.com/}));
  await user.press(screen.getByRole('button', {name}));
  return backend;
}

it('resends an invitation with its role and skills', async () => {
  const backend = await chooseInvitationAction(/Send again/);

  await waitFor(() => expect(backend.getCommandInputs('inviteMember')).toEqual([input]));
});

it('revokes an invitation', async () => {
  const backend = await chooseInvitationAction(/Withdraw invitation/);

  await waitFor(() =>
    expect(backend.getCommandInputs('revokeInvitation')).toEqual([{invitationId: 'riley'}]),
  );
});
