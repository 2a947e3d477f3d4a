import {remove} from 'es-toolkit';

import {buildCrmRecord} from '@dev/builders/integrations';
import {createCrmTestContext, CRM_CUSTOMER} from '@dev/crm/createCrmTestContext';
import {CUSTOMER_PHONE, WORKSPACE_PHONE} from '@dev/testing/calls';
import {CURRENT_DOCUMENT_ID, DAY_MS, SECOND_MS} from '@domain';

async function createConnectedContext() {
  const context = await createCrmTestContext();
  await context.connectHubSpot();
  return context;
}

describe('during a call', () => {
  it('looks up the caller when the call starts', async () => {
    const {driver, getLookup} = await createConnectedContext();

    await driver.receiveCall();

    expect((await getLookup())?.record).toEqual(
      buildCrmRecord({url: 'https://app.hubspot.com/contacts/4242/contact/1'}),
    );
  });

  it('does not look up a withheld number', async () => {
    const {driver, workspace} = await createConnectedContext();

    await driver.receiveCall({from: null});

    expect(await workspace.listDocuments('crmLookups')).toEqual([]);
  });

  it('rings and connects while the CRM hangs', async () => {
    const context = await createConnectedContext();
    const {crm, driver, server} = context;
    context.account.fault = 'hang';
    const callId = context.carrier.placeCall({from: CUSTOMER_PHONE, to: WORKSPACE_PHONE});
    await server.handleTelephonyEvents(context.telephony.takePendingEvents());
    const [timer] = remove(context.pendingTimers, ({name}) => name === 'lookUpCrmRecords');
    const lookup = server.runTimer(timer!);
    await crm.waitForHangingRequest();

    await context.flushPendingEvents();
    await driver.answerCall(context.maya, callId);
    const {state} = await driver.getCall(callId);
    crm.timeOutRequests();
    await lookup;

    expect(state).toBe('active');
    expect(await context.getIntegration()).toMatchObject({
      state: 'error',
      error: {code: 'crmTimeout'},
    });
  });

  it.each([
    ['rateLimit', 'crmRateLimited'],
    ['revokeToken', 'crmAuthFailed'],
  ] as const)('connects the call despite the fault %s', async (fault, code) => {
    const {account, driver, maya, getLookup, getIntegration} = await createConnectedContext();
    account.fault = fault;

    const callId = await driver.connectCall(maya);

    expect((await driver.getCall(callId)).state).toBe('active');
    expect((await getLookup())?.state).toBe('unavailable');
    expect(await getIntegration()).toMatchObject({state: 'error', error: {code}});
  });
});

describe('lookUpCrmRecords', () => {
  it('discards a contact whose number only contains the digits', async () => {
    const {account, requestLookup, getLookup} = await createConnectedContext();
    account.contacts = [{...CRM_CUSTOMER, phone: `${CUSTOMER_PHONE}7`}];

    await requestLookup();

    expect(await getLookup()).toMatchObject({state: 'notFound', record: null});
  });

  it('keeps the contact when the token may not read its deals', async () => {
    const {account, requestLookup, getLookup, getIntegration} = await createConnectedContext();
    account.fault = 'denyDeals';

    await requestLookup();

    expect((await getLookup())?.record).toMatchObject({
      name: 'Lena Weber',
      isActivityMissing: true,
    });
    expect((await getIntegration())?.error).toMatchObject({
      code: 'crmPermissionDenied',
      operation: 'activity',
    });
  });

  it('reuses a recent result', async () => {
    const {account, requestLookup} = await createConnectedContext();
    await requestLookup();
    account.requestCount = 0;

    await requestLookup();

    expect(account.requestCount).toBe(0);
  });

  it('sends no request before Retry-After has elapsed, and then recovers', async () => {
    const {account, requestLookup, advanceClock, getIntegration} = await createConnectedContext();
    account.fault = 'rateLimit';
    await requestLookup();
    Object.assign(account, {fault: null, requestCount: 0});

    await advanceClock(59 * SECOND_MS);
    await requestLookup();
    const pausedRequestCount = account.requestCount;
    await advanceClock(SECOND_MS);
    await requestLookup();

    expect(pausedRequestCount).toBe(0);
    expect(await getIntegration()).toMatchObject({state: 'connected', error: null});
  });

  it('shows one system’s record while another fails', async () => {
    const {crm, connectZendesk, runCommand, admin, requestLookup, getLookup} =
      await createCrmTestContext();
    const failingAccount = crm.updateAccount('failing');
    await runCommand(admin, 'connectIntegration', {
      system: 'hubspot',
      values: {accessToken: 'failing'},
    });
    await connectZendesk();
    failingAccount.fault = 'revokeToken';

    await requestLookup();

    expect((await getLookup('hubspot'))?.state).toBe('unavailable');
    expect((await getLookup('zendesk'))?.state).toBe('found');
  });
});

it('stops looking up callers after a downgrade', async () => {
  const {workspace, driver, getLookup} = await createConnectedContext();
  await workspace.updateDocument('plan', CURRENT_DOCUMENT_ID, {features: []});

  await driver.receiveCall();

  expect(await getLookup()).toBeUndefined();
});

it('deletes a cached record after a day', async () => {
  const {requestLookup, reconcileAfter, getLookup} = await createConnectedContext();
  await requestLookup();

  await reconcileAfter(DAY_MS + 1);

  expect(await getLookup()).toBeUndefined();
});
