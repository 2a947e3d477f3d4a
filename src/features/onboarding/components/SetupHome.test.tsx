import {screen} from '@testing-library/react-native';

import {buildPhoneNumber, buildQueue} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import {Text} from '@shared/components';

import {SetupHome} from './SetupHome';

const ADMIN = {role: 'admin'} as const;

function Home() {
  return (
    <SetupHome>
      <Text>Dashboard</Text>
    </SetupHome>
  );
}

it('does not show the checklist to a supervisor', async () => {
  await renderScreen(Home, {member: {role: 'supervisor'}});

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

it('shows the dashboard once a number is assigned, although steps remain', async () => {
  const numbers = [buildPhoneNumber({assignedTo: {type: 'user', id: 'maya'}})];

  await renderScreen(Home, {member: ADMIN, documents: {numbers}});

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

it('warns about an unassigned number once a queue exists', async () => {
  const documents = {numbers: [buildPhoneNumber()], queues: [buildQueue()]};

  await renderScreen(Home, {member: ADMIN, documents});

  expect(screen.getByRole('alert', {name: /doesn’t ring anyone yet/})).toBeOnTheScreen();
});

it('does not count a number without voice as the number step', async () => {
  const numbers = [buildPhoneNumber({capabilities: {voice: false, sms: true}})];

  await renderScreen(Home, {member: ADMIN, documents: {numbers}});

  expect(screen.getByText('1 of 5 steps done')).toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const {user, restartApp} = await renderScreen(Home, {member: ADMIN});

  await user.press(screen.getByRole('button', {name: 'Skip for now'}));
  await restartApp();

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});

it.each([
  ['InviteMember', /^Invite your team/],
  ['ContactImport', /^Import contacts/],
])('opens %s from its step', async (routeName, name) => {
  const {user, openedRoutes} = await renderScreen(Home, {member: ADMIN});

  await user.press(screen.getByRole('button', {name}));

  expect(openedRoutes).toEqual([{name: routeName}]);
});
