import {AUDIBLE_DBFS, expect} from '../support';
import {addSupportQueue, answerCall, chooseStatus, endCall} from '../support/agentSteps';
import {test} from '../support/crmFixture';

const CUSTOMER_TONE_HZ = 1300;

test('an admin signs in to Zendesk, syncs its contacts and disconnects it', async ({
  crm,
  workspace,
}) => {
  const page = await crm.openCatalog();
  await page.getByPlaceholder(/Search \d+ systems/).fill('zend');
  await page.getByRole('button', {name: 'Zendesk'}).click();
  await crm.fillZendeskForm(page);
  await page.getByRole('button', {name: 'Sign in to Zendesk'}).click();
  await page.frameLocator('iframe').getByRole('link', {name: 'Allow'}).click();

  await expect(page.getByText(/^Today/).filter({visible: true})).toBeVisible();
  expect(await workspace.listDocuments('contacts')).toMatchObject([
    {company: 'Weber Logistik GmbH'},
  ]);

  await page.getByRole('button', {name: 'Disconnect'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Disconnect'}).click();

  await expect(page.getByRole('heading', {name: 'Integrations'})).toBeVisible();
  expect(await workspace.listDocuments('integrationCredentials')).toEqual([]);
});

test('an agent sees the caller’s deal, and the call is logged in the CRM', async ({
  crm,
  workspace,
  openPhone,
  carrier,
  timers,
}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  await crm.connectHubSpot();
  const phone = await openPhone(agent);
  const {page} = phone;
  await chooseStatus(phone, 'Available');

  await carrier.placeCall({from: crm.customer.phone, to: businessPhone});
  await expect(page.getByText('Annual plan, 40 seats')).toBeVisible();
  await answerCall(phone);
  await expect(page.getByText('€18,400')).toBeVisible();
  await endCall(phone);
  await page.getByRole('radio', {name: 'Sale'}).click();
  await page.getByRole('button', {name: /^Save/}).click();
  await expect.poll(() => workspace.listDocuments('calls')).toMatchObject([{state: 'ended'}]);
  await timers.reconcileState();

  await expect
    .poll(async () => (await crm.updateAccount()).loggedCalls)
    .toMatchObject([{subject: 'Inbound call: Sale'}]);
});

test('the call continues while the CRM hangs', async ({crm, workspace, openPhone, carrier}) => {
  const {agent, businessPhone} = await addSupportQueue(workspace);
  await crm.connectHubSpot();
  const phone = await openPhone(agent);
  await chooseStatus(phone, 'Available');
  await crm.updateAccount({fault: 'hang'});

  const legId = await carrier.placeCall({from: crm.customer.phone, to: businessPhone});
  await answerCall(phone);

  await expect(phone.page.getByText('CRM unavailable')).toBeVisible({timeout: 30_000});
  await carrier.playTone(legId, CUSTOMER_TONE_HZ);
  await expect.poll(() => phone.measureTone(CUSTOMER_TONE_HZ)).toBeGreaterThan(AUDIBLE_DBFS);
  expect(await workspace.listDocuments('integrations')).toMatchObject([{state: 'error'}]);
});
