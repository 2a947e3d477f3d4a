import {mergeTests} from '@playwright/test';

import {buildLeadList} from '@dev/builders/dialer';
import type {CarrierControlClient} from '@dev/carrier/CarrierControlClient';

import {AUDIBLE_DBFS, expect, type Phone} from '../support';
import {pressButton, submitSheet} from '../support/adminSteps';
import {addSupportQueue, answerCall} from '../support/agentSteps';
import {pickCsvFile} from '../support/contacts';
import {test as crmTest} from '../support/crmFixture';
import {
  addLeads,
  completeCall,
  openDialer,
  resolveDial,
  startDialing,
} from '../support/dialerSteps';
import {test as dialerTest} from '../support/dialerTest';

const test = mergeTests(dialerTest, crmTest);

const LEAD_TONE_HZ = 1300;
const AGENT_TONE_HZ = 1900;

async function expectTwoWayAudio(phone: Phone, carrier: CarrierControlClient, legId: string) {
  await Promise.all([
    carrier.playTone(legId, LEAD_TONE_HZ),
    phone.setMicrophoneTone(AGENT_TONE_HZ),
  ]);
  const measureLowerLevel = async () =>
    Math.min(
      await phone.measureTone(LEAD_TONE_HZ),
      await carrier.measureReceivedLevel(legId, AGENT_TONE_HZ),
    );
  await expect.poll(measureLowerLevel).toBeGreaterThan(AUDIBLE_DBFS);
}

function expectHeading({page}: Phone, name: string): Promise<void> {
  return expect(page.getByRole('heading', {name})).toBeVisible();
}

async function callPreviewLead({page}: Phone): Promise<void> {
  await pressButton(page, 'Call');
  await expect(page.getByRole('switch', {name: 'Hold'})).toBeEnabled();
}

test('two agents preview a new lead list to its end', async ({
  workspace,
  admin,
  crm,
  openPhone,
  carrier,
}) => {
  await workspace.addNumber();
  const leadPhones = await addLeads(workspace, ['Sofia Marino', 'Omar Farouk', 'Priya Shah']);
  for (const phone of leadPhones) {
    await carrier.setNumberBehavior(phone, {dialOutcome: 'answer', ringDurationMs: 100});
  }
  await crm.replaceCustomer({firstName: 'Sofia', lastName: 'Marino', phone: leadPhones[0]});
  await crm.connectHubSpot();
  const [alex, maya] = await Promise.all([
    openPhone(admin),
    workspace.addMember({name: 'Maya Okafor'}).then(openPhone),
  ]);

  await openDialer(alex);
  await pressButton(alex.page, 'New lead list');
  await alex.page.getByLabel('Name').fill('January leads');
  await pressButton(alex.page, /Everyone with a tag/);
  await alex.page.getByRole('checkbox', {name: 'lead'}).click();
  await submitSheet(alex.page);
  await pressButton(alex.page, 'Create list');
  await pressButton(alex.page, 'Set up a dialer session');
  await alex.page.getByRole('button', {name: 'Decrease Tries per lead'}).click({clickCount: 2});
  await pressButton(alex.page, 'Create session');

  await pressButton(alex.page, 'Start dialing');
  await expectHeading(alex, 'Sofia Marino');
  await expect(alex.page.getByText('Annual plan, 40 seats')).toBeVisible();
  await startDialing(maya);
  await expectHeading(maya, 'Omar Farouk');
  await callPreviewLead(maya);
  await completeCall(maya, 'Sale');
  await expectHeading(maya, 'Priya Shah');
  await pressButton(maya.page, 'Skip');
  await callPreviewLead(alex);
  await completeCall(alex, 'Follow-up');

  await expect(maya.page.getByText('Your team spoke to 2 of 3')).toBeVisible();
  await pressButton(alex.page, /Leads and attempts/);
  await expect(alex.page.getByRole('button', {name: /Omar Farouk 1 try · Sale/})).toBeVisible();
});

test('an admin renames a lead list and imports a file into it', async ({
  workspace,
  admin,
  openPhone,
}) => {
  const {id} = await workspace.addContact();
  await workspace.setDocument('leadLists', 'leads', buildLeadList({contactIds: [id]}));
  const phone = await openPhone(admin);
  const {page} = phone;
  await openDialer(phone);
  await pressButton(page, /^January leads/);
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');

  await page.getByLabel('Name').fill('Trade fair');
  await pressButton(page, /^Import a file/);
  await pickCsvFile(page, 'Name,Phone\nAna Ruiz,+1 212 555 0147');
  await pressButton(page, 'Import 1 row');
  await pressButton(page, 'Add to lead list');
  await pressButton(page, 'Save');

  await expectHeading(phone, 'Trade fair');
  await expect(page.getByRole('button', {name: /^(Lena Weber|Ana Ruiz)/})).toHaveCount(2);
});

test('the auto dialer runs a list to its end with two agents', async ({
  workspace,
  createSession,
  openPhone,
  carrier,
}) => {
  await workspace.addNumber();
  const [sofia, omar, priya, jonas] = await addLeads(workspace, [
    'Sofia Marino',
    'Omar Farouk',
    'Priya Shah',
    'Jonas Becker',
  ]);
  await createSession({mode: 'auto', dialRatio: 1, maxAttempts: 1});
  const [maya, tom] = await Promise.all([
    workspace.addMember({name: 'Maya Okafor'}).then(openPhone),
    workspace.addMember({name: 'Tom Hale'}).then(openPhone),
  ]);

  await startDialing(maya);
  await resolveDial(carrier, sofia, 'answer');
  await expectHeading(maya, 'Sofia Marino');
  await startDialing(tom);
  await resolveDial(carrier, omar, 'machine');
  await expectTwoWayAudio(tom, carrier, await resolveDial(carrier, priya, 'answer'));

  await maya.page.getByRole('switch', {name: 'Mute'}).click();
  await completeCall(maya, 'Sale');
  await expectTwoWayAudio(maya, carrier, await resolveDial(carrier, jonas, 'answer'));
  await Promise.all([completeCall(maya, 'Follow-up'), completeCall(tom, 'Sale')]);

  for (const phone of [maya, tom]) {
    await expect(phone.page.getByText('Your team spoke to 3 of 4')).toBeVisible();
    await expect.poll(async () => (await phone.getDeviceState()).voiceState).toBe('idle');
  }
});

test('the standing leg survives a restart and yields to an inbound caller', async ({
  workspace,
  createSession,
  openPhone,
  carrier,
}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  const [sofia, omar] = await addLeads(workspace, ['Sofia Marino', 'Omar Farouk']);
  await createSession({mode: 'auto', dialRatio: 1});
  const maya = await openPhone(agent);
  await startDialing(maya);
  const sofiaLegId = await resolveDial(carrier, sofia, 'answer');
  await expectHeading(maya, 'Sofia Marino');
  await carrier.placeCall({from: await workspace.reserveCustomerNumber(), to: businessPhone});

  await maya.restart();
  await expectTwoWayAudio(maya, carrier, sofiaLegId);
  await completeCall(maya, 'Sale');

  await expect.poll(async () => (await maya.getDeviceState()).activeTone).toBe('ringtone');
  await answerCall(maya);
  expect(await carrier.listLegs({to: omar})).toEqual([]);
  await completeCall(maya, 'Resolved');
  await expectTwoWayAudio(maya, carrier, await resolveDial(carrier, omar, 'answer'));
});
