import {EventEmitter, once} from 'node:events';

import {CrmError} from '@functions/integrations/engine/CrmError';
import type {
  CrmRequest,
  CrmResponse,
  CrmTransport,
} from '@functions/integrations/engine/CrmTransport';

import {buildJsonResponse, type FakeCrmAccount} from './fakeCrmAccount';
import {HUBSPOT_READ_ROUTES, HUBSPOT_WRITE_ROUTES} from './hubspotRoutes';
import {
  getZendeskAccessToken,
  issueZendeskToken,
  ZENDESK_READ_ROUTES,
  ZENDESK_WRITE_ROUTES,
} from './zendeskRoutes';

export const FAKE_RETRY_AFTER_SECONDS = 60;

const READ_ROUTES = {...HUBSPOT_READ_ROUTES, ...ZENDESK_READ_ROUTES};
const WRITE_ROUTES = {...HUBSPOT_WRITE_ROUTES, ...ZENDESK_WRITE_ROUTES};
const ID_SEGMENT_PATTERN = /(?<=\/)\d+(?=\/|$)/;
const UNAUTHORIZED_RESPONSE = buildJsonResponse({error: 'invalid_token'}, 401);

/**
 * Answers HubSpot and Zendesk requests from memory and refuses every other host. It opens no
 * connection. An account's key is its HubSpot access token or its Zendesk subdomain.
 */
export class FakeCrm implements CrmTransport {
  private readonly accounts = new Map<string, FakeCrmAccount>();
  private readonly events = new EventEmitter().setMaxListeners(0);

  /** Creates the account or changes it. Returns the live account object. */
  updateAccount(key: string, change: Partial<FakeCrmAccount> = {}): FakeCrmAccount {
    const account = this.accounts.get(key) ?? {
      contacts: [],
      loggedCalls: [],
      fault: null,
      pageSize: 100,
      requestCount: 0,
      tokenCount: 0,
    };
    this.accounts.set(key, Object.assign(account, change));
    return account;
  }

  /** Ends the hanging requests as if their timeout had elapsed. */
  timeOutRequests(): void {
    this.events.emit('timeout');
  }

  /** Resolves when the next request starts to hang. */
  async waitForHangingRequest(): Promise<void> {
    await once(this.events, 'hang');
  }

  resolvePageUrl(url: string): string {
    return url;
  }

  async sendRequest(request: CrmRequest, signal: AbortSignal): Promise<CrmResponse> {
    const url = new URL(request.url);
    const subdomain = /^([^.]+)\.zendesk\.com$/.exec(url.host)?.[1];
    if (!subdomain && url.host !== 'api.hubapi.com') {
      throw new CrmError('crmUnreachable', `FakeCrm does not serve host ${url.host}`);
    }
    const accessToken = request.headers.Authorization?.replace('Bearer ', '') ?? '';
    const account = this.accounts.get(subdomain ?? accessToken);
    if (!account) {
      return UNAUTHORIZED_RESPONSE;
    }
    account.requestCount++;
    const faultResponse = await this.applyFault(account, signal);
    if (faultResponse) {
      return faultResponse;
    }
    const body = JSON.parse(request.body ?? 'null');
    if (url.pathname === '/oauth/tokens') {
      return issueZendeskToken(account, body);
    }
    if (subdomain && accessToken !== getZendeskAccessToken(account)) {
      return UNAUTHORIZED_RESPONSE;
    }
    return this.routeRequest(account, request.method, url, body);
  }

  private async applyFault(
    {fault}: FakeCrmAccount,
    signal: AbortSignal,
  ): Promise<CrmResponse | null> {
    switch (fault) {
      case 'hang':
        this.events.emit('hang');
        await Promise.race([once(signal, 'abort'), once(this.events, 'timeout')]);
        throw new CrmError('crmTimeout', 'FakeCrm did not respond: fault=hang');
      case 'rateLimit':
        return {status: 429, retryAfter: String(FAKE_RETRY_AFTER_SECONDS), body: ''};
      case 'revokeToken':
        return UNAUTHORIZED_RESPONSE;
      default:
        return null;
    }
  }

  private routeRequest(
    account: FakeCrmAccount,
    method: string,
    url: URL,
    body: unknown,
  ): CrmResponse {
    const routeKey = `${method} ${url.pathname.replace(ID_SEGMENT_PATTERN, ':id')}`;
    const isWrite = routeKey in WRITE_ROUTES;
    const handleRoute = READ_ROUTES[routeKey] ?? WRITE_ROUTES[routeKey];
    if (!handleRoute) {
      return buildJsonResponse({error: 'not_found'}, 404);
    }
    const isDenied = isWrite
      ? account.fault === 'denyWrites'
      : account.fault === 'denyDeals' && routeKey.includes('/deals');
    if (isDenied) {
      return buildJsonResponse({error: 'forbidden'}, 403);
    }
    const id = Number(ID_SEGMENT_PATTERN.exec(url.pathname)?.[0]);
    const json = handleRoute({account, id, query: url.searchParams, body});
    if (isWrite && account.fault === 'loseResponse') {
      throw new CrmError('crmUnreachable', 'FakeCrm dropped the response: fault=loseResponse');
    }
    return buildJsonResponse(json);
  }
}
