import {createCrmTestContext} from '@dev/crm/createCrmTestContext';
import {buildConsentRedirectUrl} from '@dev/crm/zendeskRoutes';
import {HOUR_MS, MINUTE_MS} from '@domain';

async function createSignInContext() {
  const context = await createCrmTestContext();
  const authorizationUrl = await context.startZendeskSignIn();
  const finishSignIn = (redirectUrl: string, caller = context.admin) =>
    context.runCommand(caller, 'finishIntegrationSignIn', {system: 'zendesk', redirectUrl});
  return {
    ...context,
    authorizationUrl,
    redirectUrl: buildConsentRedirectUrl(authorizationUrl),
    finishSignIn,
  };
}

it('connects after the admin allows access', async () => {
  const {finishSignIn, redirectUrl, getIntegration} = await createSignInContext();

  await finishSignIn(redirectUrl);

  const integration = await getIntegration('zendesk');
  expect(integration?.state).toBe('connected');
  expect(integration?.location).toEqual({subdomain: 'northwind'});
});

it('reports that the admin denied access', async () => {
  const {finishSignIn, authorizationUrl} = await createSignInContext();

  const result = finishSignIn(buildConsentRedirectUrl(authorizationUrl, {isAllowed: false}));

  await expect(result).rejects.toMatchObject({code: 'crmSignInDenied'});
});

it('refuses a redirect with another state', async () => {
  const {finishSignIn, redirectUrl} = await createSignInContext();

  await expect(finishSignIn(redirectUrl.replace('state=', 'state=x'))).rejects.toMatchObject({
    code: 'crmSignInExpired',
  });
});

it('refuses a redirect from another admin', async () => {
  const {finishSignIn, redirectUrl, workspace} = await createSignInContext();
  const otherAdmin = await workspace.addUser({id: 'jordan', role: 'admin'});

  await expect(finishSignIn(redirectUrl, otherAdmin)).rejects.toMatchObject({
    code: 'crmSignInExpired',
  });
});

it('deletes the client secret of an abandoned sign-in', async () => {
  const {advanceClock, workspace} = await createSignInContext();

  await advanceClock(15 * MINUTE_MS);

  expect(await workspace.listDocuments('integrationAuthorizations')).toEqual([]);
});

it('refreshes an expired token once for concurrent lookups', async () => {
  const {connectZendesk, advanceClock, requestLookup, account, getIntegration} =
    await createCrmTestContext();
  await connectZendesk();
  await advanceClock(HOUR_MS);

  await Promise.all(['+14155550131', '+14155550132', '+14155550133'].map(requestLookup));

  expect(account.tokenCount).toBe(2);
  expect((await getIntegration('zendesk'))?.state).toBe('connected');
});

it('stores each rotated refresh token', async () => {
  const {connectZendesk, advanceClock, requestLookup, getLookup} = await createCrmTestContext();
  await connectZendesk();
  await advanceClock(HOUR_MS);
  await requestLookup();
  await advanceClock(HOUR_MS);

  await requestLookup();

  expect((await getLookup('zendesk'))?.state).toBe('found');
});

it('sets the integration to error when the refresh token is revoked', async () => {
  const {connectZendesk, account, requestLookup, getIntegration} = await createCrmTestContext();
  await connectZendesk();
  account.fault = 'revokeToken';

  await requestLookup();

  expect(await getIntegration('zendesk')).toMatchObject({
    state: 'error',
    error: {code: 'crmAuthFailed'},
  });
});
