import {TEST_PASSWORD} from '@dev/seed/testLogins';
import {createStackWorkspace} from '@dev/stack/StackWorkspace';

import {captureScreen, expect, test} from '../support';
import {submitSignIn} from '../support/agentSteps';

test('sign-in', async ({workspace, openPhone}) => {
  const {email} = await workspace.addMember();
  const phone = await openPhone(null);
  const {page} = phone;
  await expect(page.getByLabel('Work email')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');

  await submitSignIn(phone, email, 'wrong-password');
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-refused');

  await page.route('**/executeCommand', route => route.abort());
  await submitSignIn(phone, email, TEST_PASSWORD);
  await expect(page.getByText('isn’t responding')).toBeVisible();
  await captureScreen(page, 'auth/workspace-error');
});

test('workspaces and sign-out', async ({workspace, openPhone}) => {
  const member = await workspace.addMember();
  const name = 'Contoso International Customer Care Ltd.';
  const otherWorkspace = await createStackWorkspace({workspace: {name}});
  await otherWorkspace.addUser({id: member.id, role: 'supervisor'});
  const phone = await openPhone(member);
  const {page} = phone;
  await expect(page.getByText(name)).toBeVisible();
  await captureScreen(page, 'auth/workspace-picker');

  await page.getByRole('button', {name: 'Northwind'}).click();
  await phone.openTab('Settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureScreen(page, 'auth/sign-out');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Switch workspace'}).click();
  await captureScreen(page, 'auth/workspace-switch');

  for (const {firestore, workspaceId} of [otherWorkspace, workspace]) {
    await firestore.doc(`workspaces/${workspaceId}/users/${member.id}`).delete();
  }
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await captureScreen(page, 'auth/workspace-removed');
});
