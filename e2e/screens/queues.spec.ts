import {noop, range} from 'es-toolkit';

import {buildQueue} from '@dev/builders/workspace';
import {writeDocuments} from '@dev/seed/writeDocuments';
import {MAX_QUEUE_COUNT} from '@domain';

import {captureScreen, expect, test} from '../support';
import {addAdmin, openSettingsRow, pressButton, submitSheet} from '../support/adminSteps';

test.slow();

test('queue settings', async ({workspace, openPhone}) => {
  const admin = await addAdmin(workspace);
  const maya = await workspace.addUser({skills: ['French', 'Billing']});
  await workspace.addNumber();
  const phone = await openPhone(admin);
  const {page} = phone;
  await openSettingsRow(phone, 'Queues');
  await expect(page.getByText('Set up your first queue')).toBeVisible();
  await captureScreen(page, 'queues/empty');

  await pressButton(page, 'New queue');
  await pressButton(page, 'Create queue');
  await captureScreen(page, 'queues/new-error');
  await page.getByLabel('Name', {exact: true}).fill('International Enterprise Customer Success');
  await page.getByLabel('Required skills').fill('German,');
  await pressButton(page, 'Choose members');
  await page.getByRole('checkbox', {name: admin.name}).click();
  await page.getByRole('checkbox', {name: maya.name}).click();
  await captureScreen(page, 'queues/members');
  await submitSheet(page);
  await pressButton(page, 'Create queue');
  await workspace.addQueue({memberIds: [maya.id]});
  await expect(page.getByRole('button', {name: 'Support'})).toBeVisible();
  await captureScreen(page, 'queues/list');

  await pressButton(page, /^International/);
  await captureScreen(page, 'queues/editor');
  await pressButton(page, /Maya Okafor/);
  await captureScreen(page, 'queues/skills');
  await pressButton(page, 'Add German');
  await submitSheet(page, 'Save skills');

  await page.getByRole('button', {name: 'Delete queue'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'queues/editor-end');
  await pressButton(page, 'Delete queue');
  await pressButton(page, 'Delete');
  await expect(page.getByText(/^Still used by \+44/)).toBeVisible();
  await captureScreen(page, 'queues/in-use');
});

test('pending and failed save', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Queues');
  await pressButton(page, 'New queue');
  await page.getByLabel('Name', {exact: true}).fill('Support');
  await phone.setAirplaneMode(true);
  await pressButton(page, 'Create queue');
  await expect(page.getByRole('alert').getByText('Can’t reach Dialtide')).toBeVisible();
  await captureScreen(page, 'queues/save-offline');

  await phone.setAirplaneMode(false);
  await page.route('**/executeCommand', noop);
  await pressButton(page, 'Create queue');
  await captureScreen(page, 'queues/saving');
});

test('queue limit', async ({workspace, openPhone}) => {
  const queues = range(MAX_QUEUE_COUNT).map(index =>
    buildQueue({id: `store${index}`, name: `Store ${index + 1}`}),
  );
  await writeDocuments(workspace, 'queues', queues);
  const phone = await openPhone(await addAdmin(workspace));
  await openSettingsRow(phone, 'Queues');
  await expect(phone.page.getByText(/^You can have up to/)).toBeVisible();
  await captureScreen(phone.page, 'queues/limit');
});
