import {TEST_TIME} from '@dev/builders/workspace';
import {buildJsonResponse} from '@dev/crm/fakeCrmAccount';
import {createStubScope} from '@dev/crm/stubSession';

import {buildAuthorizationUrl, renewToken} from './oauth';

const CLIENT = {clientId: 'client', clientSecret: 'secret', tokenUrl: 'https://crm.example/token'};
const SIGN_IN_CLIENT = {...CLIENT, authorizationUrl: 'https://crm.example/auth?prompt=consent'};
const TOKEN = {accessToken: 'a1', refreshToken: 'r1', expiresAt: null};

function createScope(body: object = {access_token: 'a2', expires_in: 60}, status = 200) {
  return createStubScope(() => buildJsonResponse(body, status));
}

it('builds an authorization URL with the PKCE challenge of RFC 7636 appendix B', () => {
  const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';

  const url = buildAuthorizationUrl(SIGN_IN_CLIENT, {state: 's1', codeVerifier});

  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    prompt: 'consent',
    response_type: 'code',
    client_id: 'client',
    redirect_uri: 'https://localhost/dialtide',
    state: 's1',
    code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    code_challenge_method: 'S256',
  });
});

it('keeps the refresh token when the vendor returns none', async () => {
  const token = await renewToken(createScope(), SIGN_IN_CLIENT, TOKEN);

  expect(token).toEqual({accessToken: 'a2', refreshToken: 'r1', expiresAt: TEST_TIME + 60_000});
});

it('uses the client credentials grant without an authorization URL', async () => {
  const scope = createScope();

  await renewToken(scope, {...CLIENT, scope: 'read'}, null);

  expect(scope.requests[0]?.body).toBe(
    'grant_type=client_credentials&scope=read&client_id=client&client_secret=secret',
  );
});

it('moves the client secret into the header for the basicHeader style', async () => {
  const scope = createScope();

  await renewToken(scope, {...SIGN_IN_CLIENT, tokenRequestStyle: 'basicHeader'}, TOKEN);

  expect(scope.requests[0]).toMatchObject({
    headers: {Authorization: 'Basic Y2xpZW50OnNlY3JldA=='},
    body: 'grant_type=refresh_token&refresh_token=r1',
  });
});

it.each([200, 400, 401])('reports a grant that is refused with status %i', async status => {
  const token = renewToken(createScope({error: 'invalid_grant'}, status), SIGN_IN_CLIENT, TOKEN);

  await expect(token).rejects.toMatchObject({code: 'crmAuthFailed'});
});
