import {TEST_PASSWORD} from '@dev/seed/testLogins';
import {createStackWorkspace} from '@dev/stack/StackWorkspace';

import {expect, test} from '../support';
import {chooseStatus, submitSignIn} from '../support/agentSteps';

test('sign-in reports a wrong password and a missing connection, then retries', async ({
  workspace,
  openPhone,
}) => {
  const {email} = await workspace.addMember();
  const phone = await openPhone(null);
  const {page} = phone;

  await submitSignIn(phone, email, 'wrong-password');
  await expect(page.getByRole('alert')).toContainText('email and password don’t match');

  await phone.setAirplaneMode(true);
  await submitSignIn(phone, email, TEST_PASSWORD);
  await expect(page.getByRole('alert')).toContainText('Can’t reach Dialtide');

  await phone.setAirplaneMode(false);
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByRole('heading', {name: /, Maya$/})).toBeVisible();
});

test('the session survives a cold start in airplane mode', async ({workspace, openPhone}) => {
  const phone = await openPhone(await workspace.addMember());
  await chooseStatus(phone, 'Away');

  await phone.setAirplaneMode(true);
  await phone.restart();

  await expect(phone.page.getByRole('heading', {name: /, Maya$/})).toBeVisible();
  await expect(phone.page.getByText('Calls can’t reach you')).toBeVisible();
});

test('sign-out sets the agent offline and ends the stored session', async ({
  workspace,
  openPhone,
}) => {
  const agent = await workspace.addMember();
  const getStatus = async () => (await workspace.getDocument('users', agent.id))?.status;
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  await expect.poll(getStatus).toBe('available');

  await phone.openTab('Settings');
  await phone.page.getByRole('button', {name: 'Sign out'}).click();
  await phone.page.getByRole('button', {name: 'Sign out', disabled: false}).click();
  await expect(phone.page.getByLabel('Work email')).toBeVisible();
  await phone.restart();

  await expect(phone.page.getByLabel('Work email')).toBeVisible();
  await expect.poll(getStatus).toBe('offline');
});

test('a member picks a workspace, is removed from it and opens the other', async ({
  workspace,
  openPhone,
}) => {
  const member = await workspace.addMember();
  const otherWorkspace = await createStackWorkspace({workspace: {name: 'Contoso'}});
  await otherWorkspace.addUser({id: member.id});
  const {page} = await openPhone(member);

  await page.getByRole('button', {name: 'Contoso'}).click();
  await expect(page.getByRole('heading', {name: 'Contoso'})).toBeVisible();

  await workspace.firestore
    .doc(`workspaces/${otherWorkspace.workspaceId}/users/${member.id}`)
    .delete();
  await expect(page.getByRole('alert')).toHaveText('You no longer have access to Contoso');

  await page.getByRole('button', {name: 'Northwind'}).click();
  await expect(page.getByRole('heading', {name: 'Northwind'})).toBeVisible();
});
