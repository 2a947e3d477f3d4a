import {createStackWorkspace} from '@dev/stack/StackWorkspace';

import {expect, test} from '../support';
import {
  addAdmin,
  chooseRadio,
  openSettingsRow,
  pressButton,
  submitSheet,
} from '../support/adminSteps';

test('a member loses access as soon as an admin demotes or removes them', async ({
  workspace,
  openPhone,
}) => {
  const memberPhone = await openPhone(
    await workspace.addMember({name: 'Nina Patel', role: 'admin'}),
  );
  const adminPhone = await openPhone(await addAdmin(workspace));
  const {page} = adminPhone;
  await openSettingsRow(memberPhone, 'Team');
  await expect(memberPhone.page.getByText('2 of 500')).toBeVisible();
  await openSettingsRow(adminPhone, 'Team');
  await pressButton(page, /Nina Patel/);

  await chooseRadio(page, /^Agent/);
  await pressButton(page, 'Change role');

  await expect(memberPhone.page.getByText('Agent · Northwind')).toBeVisible();
  await expect(memberPhone.page.getByRole('button', {name: 'Team', exact: true})).toBeHidden();

  await pressButton(page, 'Remove from team');
  await pressButton(page, 'Remove');

  await expect(memberPhone.page.getByText('You no longer have access to Northwind')).toBeVisible();
  await expect(page.getByText('1 of 500')).toBeVisible();
});

test('a member joins a second workspace from Settings and leaves it', async ({
  workspace,
  openPhone,
  runCommand,
}) => {
  const member = await workspace.addMember();
  const inviter = await addAdmin(await createStackWorkspace({workspace: {name: 'Contoso'}}));
  await runCommand(inviter, 'inviteMember', {
    email: member.email,
    role: 'agent',
    skills: [],
    queueIds: [],
  });
  const phone = await openPhone(member);
  const {page} = phone;

  await openSettingsRow(phone, 'View');
  await pressButton(page, 'Join Contoso');
  await expect(page.getByRole('heading', {name: 'Contoso'})).toBeVisible();
  await openSettingsRow(phone, 'Leave workspace');
  await pressButton(page, 'Leave');

  await expect(page.getByText('You left Contoso')).toBeVisible();
});

test('an admin changes workspace settings', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Workspace settings');

  await page.getByRole('switch', {name: 'Record calls'}).click();
  await pressButton(page, /^Quiet hours/);
  await page.getByRole('switch', {name: 'Hold campaigns overnight'}).click();
  await submitSheet(page, 'Save');
  await pressButton(page, /^Blocked countries/);
  await pressButton(page, 'Countries, None');
  await page.getByRole('checkbox', {name: /Albania/}).click();
  await submitSheet(page);
  await submitSheet(page, 'Save');

  await expect
    .poll(() => workspace.getDocument('settings', 'current'))
    .toMatchObject({
      recording: {isEnabled: false},
      sendWindow: {startMinute: 0, endMinute: 1440},
      blockedCountries: ['AL'],
    });
});

test.describe('on a plan without paid features', () => {
  test.use({workspaceOptions: {plan: {id: 'starter', name: 'Starter', features: []}}});

  test('an admin unlocks a feature by purchasing a plan', async ({workspace, openPhone}) => {
    const phone = await openPhone(await addAdmin(workspace));
    const {page} = phone;
    await openSettingsRow(phone, 'Integrations');

    await pressButton(page, 'See plans');
    await pressButton(page, 'Choose Growth');
    await pressButton(page, 'Switch plan');
    await expect(page.getByRole('heading', {name: 'Growth plan'})).toBeVisible();
    await pressButton(page, 'Back');

    await expect(page.getByRole('heading', {name: 'Integrations'})).toBeVisible();
    await expect(page.getByRole('button', {name: 'See plans'})).toBeHidden();
  });
});
