import {buildPlan} from '@dev/builders/workspace';

import {captureScreen, expect, test} from '../support';
import {
  addAdmin,
  chooseRadio,
  openSettingsRow,
  pressButton,
  submitSheet,
} from '../support/adminSteps';

test.slow();
test.use({workspaceOptions: {plan: {limits: {...buildPlan().limits, numberCount: 3}}}});

test('first run and purchase', async ({workspace, openPhone}) => {
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await expect(page.getByText('1 of 5 steps done')).toBeVisible();
  await captureScreen(page, 'onboarding/checklist');

  await openSettingsRow(phone, 'Numbers');
  await expect(page.getByText('Buy your first number')).toBeVisible();
  await captureScreen(page, 'numbers/empty');

  await pressButton(page, 'Buy a number');
  const result = page.getByRole('button', {name: 'Cardiff'}).first();
  await expect(result).toBeVisible();
  await captureScreen(page, 'numbers/search');
  await page.getByLabel('Area code').fill('999');
  await expect(page.getByText('No numbers found')).toBeVisible();
  await captureScreen(page, 'numbers/no-results');
  await pressButton(page, 'Clear filters');

  await result.click();
  await phone.setAirplaneMode(true);
  await pressButton(page, /^Buy for/);
  await captureScreen(page, 'numbers/purchase-offline');
  await phone.setAirplaneMode(false);
  await pressButton(page, /^Buy for/);
  await expect(page.getByRole('alert').getByText('No one answers it yet')).toBeVisible();
  await captureScreen(page, 'numbers/purchased');

  await pressButton(page, /^Calls go to/);
  await pressButton(page, 'Done');
  await captureScreen(page, 'numbers/target-error');
  await chooseRadio(page, 'Person');
  await chooseRadio(page, /Alex Morgan/);
  await submitSheet(page);
  await phone.restart();
  await expect(page.getByText('Finish setting up')).toBeVisible();
  await captureScreen(page, 'onboarding/reminder');
});

test('owned numbers', async ({workspace, openPhone}) => {
  const queue = await workspace.addQueue({name: 'International Enterprise Customer Success'});
  await workspace.addNumber({assignedTo: {type: 'queue', id: queue.id}});
  await workspace.addNumber({id: 'unassigned'});
  await workspace.addNumber({
    id: 'pending',
    state: 'pending',
    assignedTo: {type: 'voicemail'},
    createdAt: Date.now(),
  });
  await workspace.addNumber({id: 'refused', state: 'failed'});
  await workspace.updateDocument('settings', 'current', {defaultNumberId: 'london'});
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Numbers');
  await expect(page.getByText('3 of 3')).toBeVisible();
  await captureScreen(page, 'numbers/list');

  await pressButton(page, /Being activated/);
  await captureScreen(page, 'numbers/pending');
  await pressButton(page, 'Back');

  await pressButton(page, /Order failed/);
  await captureScreen(page, 'numbers/failed');
  await pressButton(page, 'Remove from list');

  await pressButton(page, 'Buy a number');
  await captureScreen(page, 'numbers/limit');
  await pressButton(page, 'Back');

  await pressButton(page, /No one answers it yet/);
  await page.getByRole('button', {name: 'Release number'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'numbers/detail-end');
  await pressButton(page, 'Release number');
  await captureScreen(page, 'numbers/release');
});

test('business hours', async ({workspace, openPhone}) => {
  await workspace.addNumber();
  await workspace.addNumber({id: 'second'});
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await openSettingsRow(phone, 'Opening hours');
  await page.getByRole('button', {name: 'Always open'}).first().click();
  await pressButton(page, 'Add a holiday');
  await page.getByLabel('Name', {exact: true}).fill('Christmas Day');
  await pressButton(page, 'Add');
  await captureScreen(page, 'businessHours/holiday-error');
  await pressButton(page, /^Date/);
  await page.getByLabel('Pick a date').fill(`${new Date().getFullYear() + 1}-12-25`);
  await submitSheet(page);
  await submitSheet(page, 'Add');

  await chooseRadio(page, 'Set hours');
  await pressButton(page, /^Friday/);
  await pressButton(page, 'Add hours');
  await pressButton(page, 'Add hours');
  await page.getByRole('button', {name: 'Remove these hours'}).nth(1).click();
  await captureScreen(page, 'businessHours/weekday');
  await submitSheet(page);
  await captureScreen(page, 'businessHours/editor');

  await pressButton(page, 'Save');
  await expect(page.getByRole('button', {name: 'then voicemail'})).toBeVisible();
  await captureScreen(page, 'businessHours/list');
});
