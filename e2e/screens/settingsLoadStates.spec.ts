import {buildIvrMenu} from '@dev/builders/calls';

import {captureLoadStates, test, type Phone} from '../support';
import {addAdmin, openSettingsRow, pressButton} from '../support/adminSteps';
import {openRoute} from '../support/openRoute';

test.slow();

/** Returns the step that opens a Settings row and then presses buttonName on its screen. */
function createOpenStep(rowName: string, buttonName?: string | RegExp) {
  return async (phone: Phone) => {
    await openSettingsRow(phone, rowName);
    if (buttonName) {
      await pressButton(phone.page, buttonName);
    }
  };
}

test('menus and queues', async ({workspace, openPhone}) => {
  const menu = buildIvrMenu();
  await workspace.setDocument('ivrMenus', menu.id, menu);

  await captureLoadStates(await openPhone(await addAdmin(workspace)), [
    {name: 'ivr/list', queries: ['ivrMenus'], openScreen: createOpenStep('Phone menus')},
    {
      name: 'ivr/editor',
      documents: ['ivrMenus'],
      openScreen: createOpenStep('Phone menus', /^Main menu/),
    },
    {name: 'queues/list', queries: ['queues'], openScreen: createOpenStep('Queues')},
    {
      name: 'queues/editor',
      queries: ['ivrMenus'],
      openScreen: createOpenStep('Queues', 'New queue'),
    },
  ]);
});

test('numbers and the setup checklist', async ({workspace, openPhone}) => {
  await workspace.addQueue();
  await workspace.addNumber();

  await captureLoadStates(await openPhone(await addAdmin(workspace)), [
    {name: 'numbers/list', queries: ['numbers'], openScreen: createOpenStep('Numbers')},
    {
      name: 'numbers/search',
      commands: ['searchNumbers'],
      openScreen: createOpenStep('Numbers', 'Buy a number'),
    },
    {
      name: 'numbers/detail',
      queries: ['ivrMenus'],
      openScreen: ({page}) => pressButton(page, 'Connect it'),
    },
    {name: 'businessHours/list', queries: ['numbers'], openScreen: createOpenStep('Opening hours')},
    {
      name: 'onboarding/checklist',
      queries: ['invitations'],
      openScreen: createOpenStep('Setup checklist'),
    },
  ]);
});

test('team, plan and account', async ({workspace, openPhone}) => {
  await captureLoadStates(await openPhone(await addAdmin(workspace)), [
    {name: 'team/list', queries: ['invitations'], openScreen: createOpenStep('Team')},
    {name: 'plan/usage', documents: ['dailyUsage'], openScreen: createOpenStep('Plan')},
    {
      name: 'accounts/methods',
      commands: ['getSignInMethods'],
      openScreen: createOpenStep('Sign-in methods'),
    },
    {
      name: 'auth/workspace-switch',
      commands: ['listMemberships'],
      openScreen: createOpenStep('Switch workspace'),
    },
  ]);
});

test('the hours editor, member detail and invitation', async ({workspace, openPhone}) => {
  const admin = await addAdmin(workspace);
  const buildRouteStep = (name: string, params?: object) => (phone: Phone) =>
    openRoute(phone, workspace.workspaceId, {name, params});

  await captureLoadStates(await openPhone(admin), [
    {
      name: 'businessHours/editor',
      queries: ['ivrMenus'],
      openScreen: buildRouteStep('BusinessHoursEditor', {numberId: 'main'}),
    },
    {
      name: 'team/member',
      queries: ['users'],
      openScreen: buildRouteStep('MemberDetail', {userId: admin.id}),
    },
    {name: 'team/invite', queries: ['users'], openScreen: buildRouteStep('InviteMember')},
  ]);
});
