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
