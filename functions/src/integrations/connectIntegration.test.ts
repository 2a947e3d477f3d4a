import {ACCOUNT_KEY, createCrmTestContext} from '@dev/crm/createCrmTestContext';
import {FAKE_OAUTH_CLIENT} from '@dev/crm/zendeskRoutes';

const HUBSPOT = {system: 'hubspot'} as const;
const HUBSPOT_INPUT = {...HUBSPOT, values: {accessToken: ACCOUNT_KEY}};

describe('connectIntegration', () => {
  it('keeps the token out of the document that members read', async () => {
    const {connectHubSpot, getIntegration} = await createCrmTestContext();

    await connectHubSpot();

    const integration = await getIntegration();
    expect(integration?.state).toBe('connected');
    expect(JSON.stringify(integration)).not.toContain(ACCOUNT_KEY);
  });

  it('keeps the working credentials when new ones are refused', async () => {
    const {connectHubSpot, runCommand, admin, workspace} = await createCrmTestContext();
    await connectHubSpot();

    const result = runCommand(admin, 'connectIntegration', {
      ...HUBSPOT,
      values: {accessToken: 'mistyped'},
    });

    await expect(result).rejects.toMatchObject({code: 'crmAuthFailed'});
    expect(await workspace.listDocuments('integrationCredentials')).toMatchObject([
      {values: {accessToken: ACCOUNT_KEY}},
    ]);
  });

  it('refuses a supervisor', async () => {
    const {runCommand, workspace} = await createCrmTestContext();
    const supervisor = await workspace.addUser({id: 'sofia', role: 'supervisor'});

    await expect(runCommand(supervisor, 'connectIntegration', HUBSPOT_INPUT)).rejects.toMatchObject(
      {code: 'permissionDenied'},
    );
  });

  it('refuses a plan without integrations', async () => {
    const {runCommand, admin} = await createCrmTestContext({plan: {features: []}});

    await expect(runCommand(admin, 'connectIntegration', HUBSPOT_INPUT)).rejects.toMatchObject({
      code: 'featureNotInPlan',
    });
  });

  it('validates the values on the server', async () => {
    const {runCommand, admin} = await createCrmTestContext();
    const values = {siteUrl: 'http://crm.example', apiKey: 'key'};

    await expect(
      runCommand(admin, 'connectIntegration', {system: 'espoCrm', values}),
    ).rejects.toMatchObject({code: 'invalidInput'});
  });

  it('refuses a system that requires a sign-in', async () => {
    const {runCommand, admin} = await createCrmTestContext();
    const values = {subdomain: ACCOUNT_KEY, ...FAKE_OAUTH_CLIENT};

    await expect(
      runCommand(admin, 'connectIntegration', {system: 'zendesk', values}),
    ).rejects.toMatchObject({code: 'invalidInput'});
  });
});

describe('testIntegration', () => {
  it('clears the error once the token works again', async () => {
    const {connectHubSpot, account, requestLookup, runCommand, admin, getIntegration} =
      await createCrmTestContext();
    await connectHubSpot();
    account.fault = 'revokeToken';
    await requestLookup();
    account.fault = null;

    await runCommand(admin, 'testIntegration', HUBSPOT);

    expect(await getIntegration()).toMatchObject({state: 'connected', error: null});
  });
});

describe('disconnectIntegration', () => {
  it('deletes the credentials and the cached records but keeps the contacts', async () => {
    const {connectHubSpot, requestLookup, runCommand, admin, workspace, getIntegration} =
      await createCrmTestContext();
    await connectHubSpot();
    await requestLookup();

    await runCommand(admin, 'disconnectIntegration', HUBSPOT);

    expect(await getIntegration()).toMatchObject({state: 'disconnected', nextSyncAt: null});
    expect(await workspace.listDocuments('integrationCredentials')).toEqual([]);
    expect(await workspace.listDocuments('crmLookups')).toEqual([]);
    expect(await workspace.listDocuments('contacts')).toHaveLength(1);
  });

  it('is not undone by a lookup that fails afterwards', async () => {
    const {
      connectHubSpot,
      crm,
      account,
      requestLookup,
      runCommand,
      admin,
      getIntegration,
      getLookup,
    } = await createCrmTestContext();
    await connectHubSpot();
    account.fault = 'hang';
    const lookup = requestLookup();
    await crm.waitForHangingRequest();

    await runCommand(admin, 'disconnectIntegration', HUBSPOT);
    crm.timeOutRequests();
    await lookup;

    expect((await getIntegration())?.state).toBe('disconnected');
    expect(await getLookup()).toBeUndefined();
  });
});
