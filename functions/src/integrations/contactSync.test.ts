import {range, remove} from 'es-toolkit';

import {buildContact} from '@dev/builders/contacts';
import {storeContacts} from '@dev/builders/storeContacts';
import {createCrmTestContext, CRM_CUSTOMER} from '@dev/crm/createCrmTestContext';
import {CUSTOMER_PHONE} from '@dev/testing/calls';
import {DAY_MS, MINUTE_MS} from '@domain';

const FIVE_CONTACTS = range(5).map(index => ({
  firstName: 'Ana',
  lastName: `de la Cruz ${index}`,
  phone: `+1 415 555 013${index}`,
}));

it.each(['connectHubSpot', 'connectZendesk'] as const)(
  'imports every page after %s',
  async connectMethod => {
    const context = await createCrmTestContext();
    Object.assign(context.account, {contacts: FIVE_CONTACTS, pageSize: 2});

    await context[connectMethod]();

    const contacts = await context.workspace.listDocuments('contacts');
    expect(contacts).toHaveLength(5);
    expect(contacts.find(({phone}) => phone === '+14155550134')).toMatchObject({
      firstName: 'Ana',
      lastName: 'de la Cruz 4',
      crmRef: {externalId: '5'},
    });
  },
);

it('counts the contacts that have no valid number', async () => {
  const {account, connectHubSpot, getIntegration} = await createCrmTestContext();
  account.contacts = [
    CRM_CUSTOMER,
    {...CRM_CUSTOMER, phone: null},
    {...CRM_CUSTOMER, phone: '123'},
  ];

  await connectHubSpot();

  expect((await getIntegration())?.lastSyncCounts).toEqual({contactCount: 1, skippedCount: 2});
});

it('keeps the opt-out of a number that it imports', async () => {
  const {workspace, connectHubSpot} = await createCrmTestContext();
  await workspace.setDocument('phoneConsents', CUSTOMER_PHONE, {optOutSms: true, doNotCall: true});

  await connectHubSpot();

  expect(await workspace.listDocuments('contacts')).toMatchObject([
    {optOutSms: true, doNotCall: true},
  ]);
});

it('updates an existing contact and keeps its tags', async () => {
  const {workspace, connectHubSpot} = await createCrmTestContext();
  await storeContacts(workspace, [buildContact({company: null, tags: ['vip']})]);

  await connectHubSpot();

  expect(await workspace.listDocuments('contacts')).toMatchObject([
    {company: 'Weber Logistik GmbH', tags: ['vip']},
  ]);
});

it('resumes at the same page after a rate limit', async () => {
  const context = await createCrmTestContext();
  const {account} = context;
  await context.connectHubSpot();
  Object.assign(account, {contacts: FIVE_CONTACTS, pageSize: 2});
  await context.runCommand(context.admin, 'syncIntegration', {system: 'hubspot'});
  const [firstPageTimer] = remove(context.pendingTimers, ({name}) => name === 'syncCrmContacts');
  await context.server.runTimer(firstPageTimer!);
  account.fault = 'rateLimit';
  await context.flushPendingEvents();
  Object.assign(account, {fault: null, requestCount: 0});

  await context.reconcileAfter(MINUTE_MS);

  expect(account.requestCount).toBe(2);
  expect(await context.getIntegration()).toMatchObject({
    state: 'connected',
    lastSyncCounts: {contactCount: 5},
  });
});

it('syncs again after a day', async () => {
  const {account, connectHubSpot, reconcileAfter, workspace} = await createCrmTestContext();
  await connectHubSpot();
  account.contacts = [{...CRM_CUSTOMER, lastName: 'Koch'}];

  await reconcileAfter(DAY_MS);

  expect(await workspace.listDocuments('contacts')).toMatchObject([{lastName: 'Koch'}]);
});

it('stops syncing once the admin turns it off', async () => {
  const {account, connectHubSpot, runCommand, admin, reconcileAfter} = await createCrmTestContext();
  await connectHubSpot();
  account.requestCount = 0;

  await runCommand(admin, 'updateIntegration', {
    system: 'hubspot',
    syncsContacts: false,
    logsCalls: true,
  });
  await reconcileAfter(DAY_MS);

  expect(account.requestCount).toBe(0);
});
