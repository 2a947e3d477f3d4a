import {expect, test} from '../support';
import {addSupportQueue, chooseStatus} from '../support/agentSteps';

test('a denied microphone keeps the agent offline and links to the settings', async ({
  workspace,
  openPhone,
}) => {
  const phone = await openPhone(await workspace.addMember(), {
    permissions: {microphone: 'blocked'},
  });
  const {page} = phone;

  await page.getByRole('radio', {name: 'Available'}).click();
  await expect(page.getByText('Calls need the microphone')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Offline'})).toBeChecked();

  await page.getByRole('button', {name: 'Open settings'}).click();
  expect((await phone.getDeviceState()).systemRequests).toMatchObject([{type: 'openSettings'}]);

  await phone.setPermission('microphone', 'granted');
  await expect(page.getByText('Microphone is off')).toBeHidden();
  await chooseStatus(phone, 'Available');
});

test('a second phone takes over the calls and the first says so', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const [firstPhone, secondPhone] = await Promise.all([openPhone(agent), openPhone(agent)]);
  await chooseStatus(firstPhone, 'Available');

  await secondPhone.page.getByRole('button', {name: 'Use this phone'}).click();
  await expect(firstPhone.page.getByText('Your calls ring on another phone')).toBeVisible();
  await carrier.placeCall({from: null, to: businessPhone});

  await expect(secondPhone.page.getByRole('heading', {name: 'Withheld number'})).toBeVisible();
  expect(await firstPhone.getDeviceState()).toMatchObject({
    activeTone: null,
    foregroundService: null,
  });
});
