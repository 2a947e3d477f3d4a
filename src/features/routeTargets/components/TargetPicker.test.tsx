import {screen} from '@testing-library/react-native';

import {buildIvrMenu} from '@dev/builders/calls';
import {buildQueue} from '@dev/builders/workspace';
import {renderScreen} from '@dev/testing/app';
import type {TargetDirectory} from '@domain';

import {TargetPicker} from './TargetPicker';

async function openPicker(overrides: Partial<TargetDirectory> = {}) {
  const directory = {menus: [], queues: [], users: [], ...overrides};
  const context = await renderScreen(
    () => (
      <TargetPicker label="Calls go to" value={null} directory={directory} onChange={jest.fn()} />
    ),
    {member: {role: 'admin'}},
  );
  await context.user.press(screen.getByRole('button', {name: /^Calls go to/}));
  return context;
}

it('says to create a queue when it is submitted without any', async () => {
  const {user} = await openPicker();

  await user.press(screen.getByRole('button', {name: 'Done'}));

  expect(screen.getByRole('alert')).toHaveTextContent(/Create one, or send callers somewhere else/);
});

it('asks for a queue when it is submitted without a choice', async () => {
  const {user} = await openPicker({queues: [buildQueue()]});

  await user.press(screen.getByRole('button', {name: 'Done'}));

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a queue.');
});

it('leads to the menus if none is published', async () => {
  const {user, openedRoutes} = await openPicker({menus: [buildIvrMenu({publishedRevision: null})]});
  await user.press(screen.getByRole('radio', {name: 'Menu'}));

  await user.press(screen.getByRole('button', {name: 'Open phone menus'}));

  expect(openedRoutes).toEqual([{name: 'IvrMenus'}]);
});
