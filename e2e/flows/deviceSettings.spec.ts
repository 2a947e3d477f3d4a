import {expect, test} from '../support';
import {chooseRadio, openSettingsRow, pressButton} from '../support/adminSteps';
import {addSupportQueue, answerCall, chooseStatus} from '../support/agentSteps';

test('a call follows the audio and notification settings after a restart', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const phone = await openPhone(agent);
  const {page} = phone;
  await openSettingsRow(phone, 'Audio');
  await chooseRadio(page, /^Speaker/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications');
  await page.getByRole('switch', {name: 'Incoming calls'}).uncheck();
  await phone.restart();
  await chooseStatus(phone, 'Available');

  await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: businessPhone});
  await expect(page.getByRole('button', {name: 'Answer', exact: true})).toBeVisible();
  expect((await phone.getDeviceState()).incomingCall).toBeNull();

  await answerCall(phone);
  expect((await phone.getDeviceState()).audioRoute).toBe('speaker');
});
