import {screen} from '@testing-library/react-native';

import {buildQueue} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import {TRIAL_PLAN} from '@domain';

import {InviteMemberScreen} from './InviteMemberScreen';

async function submitInvitation(isMailSent: boolean) {
  const {user, backend} = await renderScreen(InviteMemberScreen, {
    member: {role: 'admin'},
    documents: {queues: [buildQueue({id: 'support'})]},
    commands: {inviteMember: () => ({isMailSent})},
  });
  await user.paste(screen.getByLabelText('Their email'), 'Riley@Example.com');
  await user.press(screen.getByRole('button', {name: 'Send invitation'}));
  return backend;
}

it('invites an agent to the only queue by default', async () => {
  const backend = await submitInvitation(true);

  expect(backend.getCommandInputs('inviteMember')).toEqual([
    {email: 'riley@example.com', role: 'agent', skills: [], queueIds: ['support']},
  ]);
});

it('reports an invitation whose mail failed', async () => {
  await submitInvitation(false);

  expect(await screen.findByText('Invited, but the email didn’t go out')).toBeOnTheScreen();
});

it('leads to the plans when every seat is taken', async () => {
  const {user, openedRoutes} = await renderScreen(InviteMemberScreen, {
    member: {role: 'admin'},
    plan: {limits: {...TRIAL_PLAN.limits, seatCount: 1}},
  });

  await user.press(screen.getByRole('button', {name: 'See plans'}));

  expect(openedRoutes).toMatchObject([{name: 'Plan'}]);
});
