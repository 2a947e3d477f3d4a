import {buildCrmValuesSchema, type CrmField, type CrmSystem} from '@domain';
import {getConnector} from '@functions/integrations/connectors';
import {
  CrmApi,
  type CrmRequest,
  type CrmResponse,
  type CrmTransport,
} from '@functions/integrations/engine';

import {buildJsonResponse} from './fakeCrmAccount';
import {TEST_TIME} from '../builders/workspace';
import {ManualClock} from '../testing/ManualClock';

export const SAMPLE_VALUES: Record<CrmField, string> = {
  siteUrl: 'https://crm.example',
  webhookUrl: 'https://crm.example/rest/1/hook',
  subdomain: 'acme',
  region: 'eu',
  accountId: 'A1',
  tableId: 'T1',
  phoneField: 'Phone',
  nameField: 'Name',
  accessToken: 'token',
  apiKey: 'key',
  apiSecret: 'secret',
  clientId: 'client',
  clientSecret: 'secret',
  email: 'alex@acme.example',
  username: 'alex',
  password: 'secret',
};

/** Records requests and answers them with getResponse. It opens no connection. */
export function createStubScope(getResponse: (request: CrmRequest, index: number) => CrmResponse) {
  const requests: CrmRequest[] = [];
  const crmTransport: CrmTransport = {
    sendRequest: async request => getResponse(request, requests.push(request) - 1),
    resolvePageUrl: url => url,
  };
  return {crmTransport, clock: new ManualClock(TEST_TIME), requests};
}

/** Returns "METHOD url" with the URL decoded, which keeps expected values readable. */
export function formatRequestLine({method, url}: CrmRequest): string {
  return `${method} ${decodeURIComponent(url)}`;
}

/** Binds the system's connector to SAMPLE_VALUES and a stub transport. */
export function createStubSession(
  system: CrmSystem,
  getResponse: (request: CrmRequest, index: number) => CrmResponse,
  account: Record<string, string> = {},
) {
  const scope = createStubScope(getResponse);
  const connector = getConnector(system);
  const values = buildCrmValuesSchema(system).parse(SAMPLE_VALUES);
  const config = connector.configureApi(values);
  const tokenSource = config.oauth && {getAccessToken: async () => 'oauth-token'};
  const api = new CrmApi(scope, {config, account, tokenSource, timeoutMs: 1000});
  return {connector, values, api, requests: scope.requests};
}

/** Answers each request with the JSON body whose key ends the request's path. */
export function respondByPath(bodiesByPath: Record<string, unknown>) {
  return ({url}: CrmRequest): CrmResponse => {
    const path = Object.keys(bodiesByPath).find(key => new URL(url).pathname.endsWith(key));
    return path ? buildJsonResponse(bodiesByPath[path]) : buildJsonResponse(null, 404);
  };
}
