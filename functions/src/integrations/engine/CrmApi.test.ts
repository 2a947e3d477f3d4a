import {z} from 'zod';

import {TEST_TIME} from '@dev/builders/workspace';
import {createStubScope} from '@dev/crm/stubSession';

import {CrmApi, type TokenSource} from './CrmApi';
import type {CrmResponse} from './CrmTransport';

/** The last response repeats. */
function createApi(responses: Partial<CrmResponse>[], tokenSource?: TokenSource) {
  const scope = createStubScope((_request, index) => ({
    status: 200,
    retryAfter: null,
    body: '{"id":1}',
    ...(responses[index] ?? responses.at(-1)),
  }));
  const api = new CrmApi(scope, {
    config: {baseUrl: 'https://crm.example'},
    account: {},
    tokenSource,
    timeoutMs: 1000,
  });
  const getItem = (query = {}) => api.getJson('/item', query, z.object({id: z.number()}));
  return {...scope, getItem};
}

it('encodes query values and omits null ones', async () => {
  const {getItem, requests} = createApi([{}]);

  await getItem({phone: '+1 415&x', cursor: null});

  expect(requests[0]?.url).toBe('https://crm.example/item?phone=%2B1%20415%26x');
});

it.each([
  [{status: 301}, 'crmRedirected'],
  [{status: 401}, 'crmAuthFailed'],
  [{status: 403}, 'crmPermissionDenied'],
  [{status: 404}, 'crmUnexpectedResponse'],
  [{status: 429}, 'crmRateLimited'],
  [{status: 503}, 'crmUnreachable'],
  [{body: '<html>Sign in</html>'}, 'crmUnexpectedResponse'],
  [{body: '{"items":[]}'}, 'crmUnexpectedResponse'],
])('rejects the response %j as %s', async (response, code) => {
  await expect(createApi([response]).getItem()).rejects.toMatchObject({code});
});

it('waits for a short Retry-After and repeats the request', async () => {
  const {getItem, clock} = createApi([{status: 429, retryAfter: '2'}, {}]);

  expect(await getItem()).toEqual({id: 1});
  expect(clock.now()).toBe(TEST_TIME + 2000);
});

it.each(['120', new Date(TEST_TIME + 120_000).toUTCString()])(
  'reports the long Retry-After "%s" without repeating the request',
  async retryAfter => {
    const {getItem, requests} = createApi([{status: 429, retryAfter}]);

    await expect(getItem()).rejects.toMatchObject({code: 'crmRateLimited', retryDelayMs: 120_000});
    expect(requests).toHaveLength(1);
  },
);

it('repeats a refused request once with a new access token', async () => {
  const tokenSource = {
    getAccessToken: async (rejectedToken: string | null) => (rejectedToken ? 'new' : 'old'),
  };
  const {getItem, requests} = createApi([{status: 401}], tokenSource);

  await expect(getItem()).rejects.toMatchObject({code: 'crmAuthFailed'});
  expect(requests.map(({headers}) => headers.Authorization)).toEqual(['Bearer old', 'Bearer new']);
});
