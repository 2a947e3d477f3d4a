import {screen} from '@testing-library/react-native';

import {applyChange} from '@dev/testing/app';
import {renderApp} from '@dev/testing/app/renderApp';
import type {Membership} from '@domain';

const USER_PATH = 'workspaces/northwind/users/maya';

const memberships: Membership[] = [
  {workspaceId: 'contoso', workspaceName: 'Contoso', role: 'admin'},
  {workspaceId: 'northwind', workspaceName: 'Northwind', role: 'agent'},
];

it('opens the only workspace without a picker', async () => {
  await renderApp({session: 'signedIn'});

  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});

it('opens the workspace that a member of several picks', async () => {
  const {user} = await renderApp({
    session: 'signedIn',
    commands: {
      listMemberships: () => memberships,
      selectWorkspace: ({workspaceId}) => ({workspaceId, role: 'agent'}),
    },
  });

  await user.press(screen.getByRole('button', {name: /Northwind/}));

  expect(await screen.findByRole('heading', {name: 'Northwind'})).toBeVisible();
});

it('shows the refusal of a workspace switch', async () => {
  const {user, backend} = await renderApp({commands: {listMemberships: () => memberships}});
  backend.failCommand('selectWorkspace', 'workspaceSwitchDuringCall');
  await user.press(screen.getByRole('tab', {name: 'Settings'}));
  await user.press(screen.getByRole('button', {name: 'Switch workspace'}));

  await user.press(screen.getByRole('button', {name: /Contoso/}));

  expect(screen.getByRole('alert')).toHaveTextContent(/Finish your call/);
});

it('opens the workspace on a cold start without a network', async () => {
  const {setOnline, restartApp} = await renderApp();

  await setOnline(false);
  await restartApp();

  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});

it('tells a removed member at once', async () => {
  const {backend} = await renderApp({commands: {listMemberships: () => []}});

  await applyChange(() => backend.failReads('users', 'permissionDenied'));

  expect(screen.getByRole('alert')).toHaveTextContent('You no longer have access to Northwind');
});

it('closes the workspace when the member document is deleted', async () => {
  const {backend} = await renderApp({commands: {listMemberships: () => []}});

  await applyChange(() => backend.database.deleteDocument(USER_PATH));

  expect(screen.getByRole('alert')).toHaveTextContent('You no longer have access to Northwind');
});

it('keeps the workspace open if the first snapshot lacks the member document', async () => {
  const {backend, setOnline, restartApp} = await renderApp();
  await setOnline(false);
  await restartApp();
  await applyChange(() => backend.database.deleteDocument(USER_PATH));

  await setOnline(true);

  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});

it('erases local data when the session ends', async () => {
  const {backend, services} = await renderApp();
  await services.cache.executeTransaction([{sql: 'CREATE TABLE notes (body TEXT)'}]);

  await applyChange(() => backend.auth.signOut());

  expect(await services.cache.queryRows('SELECT name FROM sqlite_master')).toEqual([]);
  expect([...services.settingsStorage.items.values()].join()).not.toMatch(/maya|northwind/i);
});

it('starts from the account when the stored state is unreadable', async () => {
  await renderApp({prepare: ({services}) => services.settingsStorage.setItem('appState', '{')});

  expect(screen.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});
