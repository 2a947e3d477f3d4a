import {expect, test} from '../support';
import {addDaytimeContact} from '../support/addDaytimeContact';

test('an agent hears a voicemail, calls back and marks it handled', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const agent = await workspace.addMember();
  const {e164} = await workspace.addNumber({assignedTo: {type: 'user', id: agent.id}});
  const customerPhone = await addDaytimeContact(workspace);
  const legId = await carrier.placeCall({from: customerPhone, to: e164});
  await expect.poll(() => carrier.getLeg(legId)).toMatchObject({isRecordingVoicemail: true});
  await carrier.speakLine(legId, 'Please call me about my invoice.');
  const phone = await openPhone(agent);
  const {page} = phone;
  const listNotifications = async () => (await phone.getDeviceState()).notifications;
  await expect(page.getByText('No callbacks to make')).toBeVisible();

  await carrier.hangUp(legId);
  await expect.poll(listNotifications).toMatchObject([{title: 'Voicemail from Lena Weber'}]);
  await phone.runDeviceCommand({type: 'pressNotification', id: `voicemail:${legId}`});
  await expect(page.getByText('Please call me about my invoice.', {exact: true})).toBeVisible();

  await page.getByRole('button', {name: 'Play', exact: true}).click();
  const audio = page.locator('audio.recording-audio');
  await expect
    .poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime))
    .toBeGreaterThan(0);

  await page.getByRole('button', {name: 'Call back'}).click();
  await expect.poll(() => carrier.listLegs({to: customerPhone})).toMatchObject([{from: e164}]);
  await page.getByRole('button', {name: 'End call'}).click();

  await page.getByRole('button', {name: 'Mark as handled'}).click();
  await expect(page.getByRole('heading', {name: 'No new voicemail'})).toBeVisible();
});
