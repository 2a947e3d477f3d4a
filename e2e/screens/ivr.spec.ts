import {buildIvrMenu, buildIvrNode, buildIvrTree} from '@dev/builders/calls';

import {captureScreen, ensureSeedData, expect, test} from '../support';
import {
  addAdmin,
  chooseRadio,
  openSettingsRow,
  pressButton,
  submitSheet,
} from '../support/adminSteps';

const LONG_NAME = 'International Enterprise Customer Success';

test.slow();

test('published menu', async ({config, openPhone}) => {
  await ensureSeedData(config);
  const phone = await openPhone({email: 'alex@northwind.example'});
  const {page} = phone;
  await openSettingsRow(phone, 'Phone menus');
  await expect(page.getByRole('button', {name: 'Main menu'})).toBeVisible();
  await captureScreen(page, 'ivr/list');

  await pressButton(page, /^Main menu/);
  await expect(page.getByText(/^Shares of/)).toBeVisible();
  await captureScreen(page, 'ivr/editor');

  await pressButton(page, /^Key 2, Billing/);
  await captureScreen(page, 'ivr/option');
  await submitSheet(page, 'Close');

  await pressButton(page, /^Key 3, Billing menu/);
  await captureScreen(page, 'ivr/nested');

  await pressButton(page, /^No key pressed/);
  await captureScreen(page, 'ivr/timeout');
  await submitSheet(page, 'Close');

  await pressButton(page, 'Try it');
  await pressButton(page, '7');
  await captureScreen(page, 'ivr/simulation');
  await pressButton(page, '2');
  await captureScreen(page, 'ivr/simulation-exit');
});

test('refused draft', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Phone menus');
  await expect(page.getByText('Greet callers with a menu')).toBeVisible();
  await captureScreen(page, 'ivr/empty');
  await pressButton(page, 'New menu');
  await captureScreen(page, 'ivr/new');
  await submitSheet(page, 'Close');

  const queue = await workspace.addQueue({name: LONG_NAME});
  const draft = buildIvrTree(
    buildIvrNode({
      name: LONG_NAME,
      prompt: '',
      options: [
        {digit: '1', target: {type: 'node', id: 'nested'}},
        {digit: '1', target: {type: 'user', id: 'removed'}},
      ],
      timeoutTarget: {type: 'node', id: 'nested'},
    }),
    buildIvrNode({
      id: 'nested',
      name: 'Accounts',
      options: [{digit: '*', target: {type: 'queue', id: queue.id}}],
      timeoutTarget: {type: 'node', id: 'root'},
    }),
  );
  const menu = buildIvrMenu({name: LONG_NAME, draft, publishedRevision: null});
  await workspace.setDocument('ivrMenus', menu.id, menu);
  await pressButton(page, /^International/);
  await pressButton(page, 'Publish');
  await expect(page.getByText(/^Not published/)).toBeVisible();
  await page.getByRole('button', {name: 'Key *'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ivr/issues');

  await pressButton(page, /^Callers hear/);
  await pressButton(page, 'Write it from the options');
  await captureScreen(page, 'ivr/prompt');
  await phone.setAirplaneMode(true);
  await submitSheet(page);
  await expect(page.getByText('Your draft isn’t saved')).toBeVisible();
  await page.getByRole('button', {name: 'Delete menu'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ivr/offline');

  await workspace.updateDocument('ivrMenus', menu.id, {revision: 2});
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Someone else changed this menu')).toBeVisible();
  await captureScreen(page, 'ivr/conflict');

  await pressButton(page, 'Keep mine');
  await pressButton(page, 'Add option');
  await chooseRadio(page, 'Menu');
  await chooseRadio(page, /^New sub-menu/);
  await captureScreen(page, 'ivr/new-sub-menu');
});
