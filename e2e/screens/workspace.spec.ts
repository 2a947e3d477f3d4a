import {range} from 'es-toolkit';

import {createStackWorkspace} from '@dev/stack/StackWorkspace';
import {TRIAL_PLAN} from '@domain';

import {captureScreen, expect, test} from '../support';
import {addAdmin, openSettingsRow, pressButton, submitSheet} from '../support/adminSteps';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';
const AGENT_INVITATION = {role: 'agent' as const, skills: [], queueIds: []};

test.use({workspaceOptions: {plan: TRIAL_PLAN}});

test('team and plan', async ({workspace, openPhone, runCommand}) => {
  test.slow();
  const admin = await addAdmin(workspace);
  const member = await workspace.addMember({
    name: LONG_NAME,
    role: 'supervisor',
    skills: ['French'],
  });
  await workspace.addMember();
  await workspace.addQueue({memberIds: [member.id]});
  await workspace.addQueue({
    id: 'billing',
    name: 'Billing',
    requiredSkills: ['German'],
    memberIds: [member.id],
  });
  await runCommand(admin, 'inviteMember', {...AGENT_INVITATION, email: 'sam@acme.example'});
  const phone = await openPhone(admin);
  const {page} = phone;

  await openSettingsRow(phone, 'Team');
  await expect(page.getByText('4 of 5')).toBeVisible();
  await captureScreen(page, 'team/list');
  await pressButton(page, /^sam@acme/);
  await captureScreen(page, 'team/invitation');
  await submitSheet(page, 'Close');
  await pressButton(page, new RegExp(LONG_NAME));
  await captureScreen(page, 'team/member');
  await pressButton(page, 'Back');

  await pressButton(page, 'Invite someone');
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'team/invite-error');
  await page.getByLabel('Their email').fill('lee@acme.example');
  await submitSheet(page, 'Send invitation');
  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'team/invite-full');

  await pressButton(page, 'See plans');
  await expect(page.getByRole('heading', {name: 'Trial plan'})).toBeVisible();
  await captureScreen(page, 'plan/usage');
  await pressButton(page, 'Choose Growth');
  await captureScreen(page, 'plan/confirm');
});

test('team over its seat limit', async ({workspace, openPhone}) => {
  await Promise.all(range(8).map(index => workspace.addUser({id: `agent${index}`})));
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Team');
  await page.getByPlaceholder('Search by name, email or skill').fill('Zoe');
  await captureScreen(page, 'team/no-results');

  await pressButton(page, 'Clear filters');
  await pressButton(page, /^Seats/);
  await expect(page.getByText(/^You have more seats/)).toBeVisible();
  await captureScreen(page, 'plan/over-limit');
});

test('workspace settings', async ({workspace, openPhone, runCommand}) => {
  test.slow();
  const admin = await addAdmin(workspace);
  const phone = await openPhone(admin);
  const {page} = phone;

  await openSettingsRow(phone, 'Team');
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await captureScreen(page, 'team/empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Outcomes');
  await captureScreen(page, 'workspace/outcomes');
  await pressButton(page, /^Sale/);
  await captureScreen(page, 'workspace/outcome');
  await submitSheet(page, 'Save');
  await pressButton(page, 'Back');

  await pressButton(page, 'Workspace settings');
  await captureScreen(page, 'workspace/settings');
  await pressButton(page, /^Quiet hours/);
  await captureScreen(page, 'workspace/quiet-hours');
  await submitSheet(page, 'Save');
  await pressButton(page, /^Help text/);
  await captureScreen(page, 'workspace/help-text');
  await submitSheet(page, 'Close');
  await pressButton(page, 'Delete workspace');
  await page.getByLabel('Type “Northwind” to confirm').fill('Northwind');
  await captureScreen(page, 'workspace/delete');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Joining a team?')).toBeVisible();
  await captureScreen(page, 'workspace/picker-empty');

  const inviter = await addAdmin(await createStackWorkspace({workspace: {name: 'Contoso'}}));
  await runCommand(inviter, 'inviteMember', {...AGENT_INVITATION, email: admin.email});
  await pressButton(page, 'Check again');
  await expect(page.getByRole('button', {name: 'Join Contoso'})).toBeVisible();
  await captureScreen(page, 'workspace/picker-invited');
  await pressButton(page, 'Create a workspace');
  await captureScreen(page, 'workspace/create');
});
