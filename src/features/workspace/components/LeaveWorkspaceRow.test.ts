import {screen} from '@testing-library/react-native';

import {applyChange} from '@dev/testing/app';
import {renderApp} from '@dev/testing/app/renderApp';

async function renderSettings() {
  const {user, backend} = await renderApp({commands: {listMemberships: () => []}});
  await user.press(screen.getByRole('tab', {name: 'Settings'}));

  async function leaveWorkspace() {
    await user.press(screen.getByRole('button', {name: 'Leave workspace'}));
    await user.press(screen.getByRole('button', {name: 'Leave'}));
  }

  const revokeAccess = () => applyChange(() => backend.failReads('users', 'permissionDenied'));
  return {backend, leaveWorkspace, revokeAccess};
}

it('confirms that the member left', async () => {
  const {leaveWorkspace, revokeAccess} = await renderSettings();

  await leaveWorkspace();
  await revokeAccess();

  expect(screen.getByText('You left Northwind')).toBeVisible();
});

it('reports a removal that follows a refused request to leave', async () => {
  const {backend, leaveWorkspace, revokeAccess} = await renderSettings();
  backend.failCommand('leaveWorkspace', 'leaveDuringCall');
  await leaveWorkspace();

  await revokeAccess();

  expect(screen.getByText('You no longer have access to Northwind')).toBeVisible();
});
