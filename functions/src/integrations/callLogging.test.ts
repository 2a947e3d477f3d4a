import {remove} from 'es-toolkit';

import {createCrmTestContext} from '@dev/crm/createCrmTestContext';
import {HOUR_MS, MINUTE_MS} from '@domain';

describe.each(['connectHubSpot', 'connectZendesk'] as const)('after %s', connectMethod => {
  async function createConnectedContext() {
    const context = await createCrmTestContext();
    await context[connectMethod]();
    return context;
  }

  it('logs a call with its disposition and its note as text', async () => {
    const {driver, maya, reconcileAfter, account} = await createConnectedContext();
    await driver.completeCall(maya, {disposition: 'sale', note: 'Needs <40 seats'});

    await reconcileAfter(MINUTE_MS);

    expect(account.loggedCalls).toEqual([
      {
        contactId: '1',
        subject: 'Inbound call: Sale',
        html: expect.stringContaining('Outcome: Sale<br>Note: Needs &lt;40 seats'),
      },
    ]);
  });

  it('creates no second entry after a lost response', async () => {
    const {driver, maya, reconcileAfter, account, workspace} = await createConnectedContext();
    await driver.completeCall(maya);
    account.fault = 'loseResponse';
    await reconcileAfter(MINUTE_MS);
    account.fault = null;

    await reconcileAfter(HOUR_MS);

    expect(account.loggedCalls).toHaveLength(1);
    expect(await workspace.listDocuments('crmCallLogs')).toMatchObject([{dueAt: null}]);
  });

  it('updates the entry after a late wrap-up', async () => {
    const {driver, maya, reconcileAfter, account} = await createConnectedContext();
    const callId = await driver.connectCall(maya);
    await driver.endCall(maya, callId);
    await reconcileAfter(3 * MINUTE_MS);

    await driver.saveWrapUp(maya, callId, {disposition: 'followUp'});
    await reconcileAfter(MINUTE_MS);

    expect(account.loggedCalls).toMatchObject([{subject: 'Inbound call: Follow-up'}]);
  });
});

describe('with a finished call', () => {
  async function createFinishedCallContext() {
    const context = await createCrmTestContext();
    await context.connectHubSpot();
    await context.driver.completeCall(context.maya);
    return context;
  }

  it('creates one entry when two workers run at once', async () => {
    const {server, pendingTimers, account} = await createFinishedCallContext();
    await server.reconcileState();
    const [timer] = remove(pendingTimers, ({name}) => name === 'logCrmCalls');

    await Promise.all([server.runTimer(timer!), server.runTimer(timer!)]);

    expect(account.loggedCalls).toHaveLength(1);
  });

  it('delivers the entry after revoked credentials are replaced', async () => {
    const {account, reconcileAfter, connectHubSpot} = await createFinishedCallContext();
    account.fault = 'revokeToken';
    await reconcileAfter(MINUTE_MS);
    account.fault = null;

    await connectHubSpot();
    await reconcileAfter(HOUR_MS);

    expect(account.loggedCalls).toHaveLength(1);
  });

  it('does not reuse a contact id after another account is connected', async () => {
    const {account, crm, runCommand, admin, reconcileAfter} = await createFinishedCallContext();
    account.fault = 'denyWrites';
    await reconcileAfter(MINUTE_MS);
    const otherContact = {firstName: 'Ana', lastName: 'Ruiz', phone: '+14155550132'};
    const otherAccount = crm.updateAccount('other', {
      contacts: [otherContact, ...account.contacts],
    });

    await runCommand(admin, 'connectIntegration', {
      system: 'hubspot',
      values: {accessToken: 'other'},
    });
    await reconcileAfter(HOUR_MS);

    expect(otherAccount.loggedCalls).toMatchObject([{contactId: '2'}]);
  });

  it('keeps a missing write permission visible while lookups succeed', async () => {
    const {account, reconcileAfter, requestLookup, getIntegration} =
      await createFinishedCallContext();
    account.fault = 'denyWrites';
    await reconcileAfter(2 * MINUTE_MS);

    await requestLookup();

    expect((await getIntegration())?.error).toMatchObject({
      code: 'crmPermissionDenied',
      operation: 'callLog',
    });
  });

  it('logs nothing once the admin turns logging off', async () => {
    const {runCommand, admin, account, reconcileAfter} = await createFinishedCallContext();

    await runCommand(admin, 'updateIntegration', {
      system: 'hubspot',
      syncsContacts: true,
      logsCalls: false,
    });
    await reconcileAfter(MINUTE_MS);

    expect(account.loggedCalls).toEqual([]);
  });

  it('logs nothing for a caller whom the CRM does not know', async () => {
    const {account, reconcileAfter} = await createFinishedCallContext();
    account.contacts = [];

    await reconcileAfter(MINUTE_MS);

    expect(account.loggedCalls).toEqual([]);
  });
});

it('logs a missed call', async () => {
  const {connectHubSpot, driver, account, reconcileAfter} = await createCrmTestContext();
  await connectHubSpot();
  await driver.hangUpCustomer(await driver.receiveCall());

  await reconcileAfter(MINUTE_MS);

  expect(account.loggedCalls).toMatchObject([{subject: 'Missed call'}]);
});

it('empties the outbox of a workspace without integrations', async () => {
  const {driver, maya, workspace, reconcileAfter} = await createCrmTestContext();
  await driver.completeCall(maya);

  await reconcileAfter(MINUTE_MS);

  expect(await workspace.listDocuments('crmCallLogs')).toEqual([]);
});
