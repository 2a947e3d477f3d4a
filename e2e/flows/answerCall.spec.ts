import type {CarrierControlClient} from '@dev/carrier/CarrierControlClient';

import {AUDIBLE_DBFS, expect, INAUDIBLE_DBFS, test, type Phone} from '../support';
import {addSupportQueue, answerCall, chooseStatus, endCall} from '../support/agentSteps';
import {openCallsSegment} from '../support/supervisorSteps';

const CUSTOMER_PHONE = '+493023125101';
const CUSTOMER_TONE_HZ = 1300;
const AGENT_TONE_HZ = 1900;

async function expectTwoWayAudio(phone: Phone, carrier: CarrierControlClient, legId: string) {
  await carrier.playTone(legId, CUSTOMER_TONE_HZ);
  await phone.setMicrophoneTone(AGENT_TONE_HZ);
  await expect.poll(() => phone.measureTone(CUSTOMER_TONE_HZ)).toBeGreaterThan(AUDIBLE_DBFS);
  await expect
    .poll(() => carrier.measureReceivedLevel(legId, AGENT_TONE_HZ))
    .toBeGreaterThan(AUDIBLE_DBFS);
}

test(
  'an available agent rings, and answering makes the call active and the agent busy',
  {tag: '@acceptance-2'},
  async ({workspace, openPhone, carrier}) => {
    const {agent, businessPhone} = await addSupportQueue(workspace);
    await workspace.addContact({phone: CUSTOMER_PHONE});
    const phone = await openPhone(agent);
    await chooseStatus(phone, 'Available');

    await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});
    await expect(phone.page.getByRole('heading', {name: 'Lena Weber'})).toBeVisible();
    expect((await phone.getDeviceState()).activeTone).toBe('ringtone');
    await answerCall(phone);
    await phone.page.getByRole('button', {name: 'Minimize'}).click();

    await expect(phone.page.getByRole('button', {name: 'On a call with Lena Weber'})).toBeVisible();
    await expect(phone.page.getByRole('radio', {name: 'Busy'})).toBeChecked();
    expect(await workspace.listDocuments('calls')).toMatchObject([{state: 'active'}]);
  },
);

test('agent and customer hear each other until the agent mutes', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  const legId = await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});

  await answerCall(phone);
  await expectTwoWayAudio(phone, carrier, legId);

  await phone.page.getByRole('switch', {name: 'Mute'}).click();
  await expect
    .poll(() => carrier.measureReceivedLevel(legId, AGENT_TONE_HZ))
    .toBeLessThan(INAUDIBLE_DBFS);
});

test('a restart mid-call returns to the call with its audio and note', async ({
  workspace,
  openPhone,
  carrier,
}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const phone = await openPhone(agent);
  const {page} = phone;
  await chooseStatus(phone, 'Available');
  const legId = await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});
  await answerCall(phone);
  await page.getByRole('button', {name: 'Note'}).click();
  await page.getByRole('textbox', {name: 'Note'}).fill('Wants annual pricing');

  await phone.restart();

  await expectTwoWayAudio(phone, carrier, legId);
  await endCall(phone);
  await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue('Wants annual pricing');
});

test('audio reconnects when the network returns', async ({workspace, openPhone, carrier}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  const legId = await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});
  await answerCall(phone);

  await phone.setAirplaneMode(true);
  await expect(phone.page.getByText('Reconnecting audio')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect(phone.page.getByText('Reconnecting audio')).toBeHidden();
  await expectTwoWayAudio(phone, carrier, legId);
});

test(
  'wrap-up holds the next call until a disposition is saved',
  {tag: '@acceptance-4'},
  async ({workspace, openPhone, carrier}) => {
    const {agent, businessPhone} = await addSupportQueue(workspace);
    const phone = await openPhone(agent);
    const {page} = phone;
    await chooseStatus(phone, 'Available');
    await carrier.placeCall({from: CUSTOMER_PHONE, to: businessPhone});
    await answerCall(phone);
    await endCall(phone);

    await carrier.placeCall({from: '+493023125102', to: businessPhone});
    await expect.poll(() => workspace.listDocuments('queueEntries')).toHaveLength(1);
    await page.getByRole('button', {name: 'Save and take next call'}).click();
    await expect(page.getByRole('alert')).toHaveText('Choose how the call ended.');
    expect(await workspace.listDocuments('queueEntries')).toMatchObject([{state: 'waiting'}]);

    await page.getByLabel('Outcome, Choose an outcome').click();
    await page.getByText('Not interested').click();
    await page.getByRole('textbox', {name: 'Note'}).fill('Renewed elsewhere');
    await page.getByRole('button', {name: 'Save and take next call'}).click();

    await expect(page.getByRole('heading', {name: '+49 30 23125102'})).toBeVisible();

    await page.getByRole('button', {name: 'Decline'}).click();
    await openCallsSegment(phone, 'History');
    await page.getByRole('button', {name: /\+49 30 23125101.*Not interested/}).click();
    await expect(page.getByText('Note from Maya: Renewed elsewhere')).toBeVisible();
    await expect(page.getByText('Not interested').filter({visible: true})).toHaveCount(1);
  },
);
