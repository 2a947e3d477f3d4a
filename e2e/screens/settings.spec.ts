import {captureScreen, expect, test} from '../support';
import {addAdmin, pressButton, submitSheet} from '../support/adminSteps';

test('device settings', async ({workspace, openPhone}) => {
  test.slow();
  const phone = await openPhone(await addAdmin(workspace));
  const {page} = phone;
  await phone.openTab('Settings');
  await pressButton(page, /Alex Morgan/);
  await page.getByLabel('Your name').fill('Alexandra Morgan');
  await submitSheet(page, 'Save');
  await expect(page.getByText('Alexandra Morgan')).toBeVisible();
  await captureScreen(page, 'settings/tab');

  await pressButton(page, 'Audio');
  await phone.setMicrophoneTone(1300);
  await pressButton(page, 'Test microphone');
  await expect(page.getByText('We can hear you')).toBeVisible();
  await captureScreen(page, 'settings/audio');
  await pressButton(page, 'Back');

  await pressButton(page, 'Notifications');
  await page.getByRole('switch', {name: 'New texts'}).uncheck();
  await captureScreen(page, 'settings/notifications');
  await pressButton(page, 'Back');

  await pressButton(page, 'Appearance');
  await captureScreen(page, 'settings/appearance');
  await pressButton(page, 'Back');

  await phone.setAirplaneMode(true);
  await pressButton(page, 'Plan');
  await captureScreen(page, 'plan/offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Diagnostics');
  await captureScreen(page, 'settings/diagnostics');
});
