import {z} from 'zod';

import {SECOND_MS} from '@domain';

import {buildBearerHeader} from './authHeaders';
import type {ApiConfig} from './Connector';
import type {CrmRequest, CrmResponse, CrmTransport} from './CrmTransport';
import {getRetryDelayMs, parseResponse} from './responses';
import type {Clock} from '../../server/Clock';

/** A longer Retry-After fails the operation and pauses the integration instead. */
const MAX_INLINE_RETRY_DELAY_MS = 2 * SECOND_MS;

export interface CrmScope {
  crmTransport: CrmTransport;
  clock: Clock;
}

export interface TokenSource {
  /** rejectedToken is a token that the API has just refused, which calls for a new one. */
  getAccessToken(rejectedToken: string | null): Promise<string>;
}

export interface CrmApiOptions {
  config: ApiConfig;
  account: Record<string, string>;
  /** Required if config.oauth is set. */
  tokenSource?: TokenSource;
  /** Limits all requests of this instance together. */
  timeoutMs: number;
}

/** Null values are omitted. */
type QueryParameters = Record<string, string | number | boolean | null>;

interface ApiRequest {
  method: CrmRequest['method'];
  path: string;
  query?: QueryParameters;
  json?: object;
}

function buildQueryString(query: QueryParameters): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === null ? [] : `${encodeURIComponent(name)}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** An authenticated JSON client for one operation on one CRM account. */
export class CrmApi {
  readonly account: Record<string, string>;
  private readonly signal: AbortSignal;

  constructor(
    private readonly scope: CrmScope,
    private readonly options: CrmApiOptions,
  ) {
    this.account = options.account;
    this.signal = AbortSignal.timeout(options.timeoutMs);
  }

  getJson<Output>(path: string, query: QueryParameters, schema: z.ZodType<Output>) {
    return this.requestJson({method: 'GET', path, query}, schema);
  }

  postJson<Output>(path: string, json: object, schema: z.ZodType<Output>) {
    return this.requestJson({method: 'POST', path, json}, schema);
  }

  async updateJson(method: 'PUT' | 'PATCH', path: string, json: object): Promise<void> {
    await this.requestJson({method, path, json}, z.unknown());
  }

  /** For endpoints that report "no match" as status 404. Returns null in that case. */
  async findJson<Output>(request: ApiRequest, schema: z.ZodType<Output>): Promise<Output | null> {
    const response = await this.sendWithRetry(request);
    return response.status === 404 ? null : this.parseJson(request, response, schema);
  }

  private async requestJson<Output>(request: ApiRequest, schema: z.ZodType<Output>) {
    return this.parseJson(request, await this.sendWithRetry(request), schema);
  }

  private parseJson<Output>(request: ApiRequest, response: CrmResponse, schema: z.ZodType<Output>) {
    const requestName = `${request.method} ${request.path}`;
    return parseResponse(response, schema, requestName, this.scope.clock.now());
  }

  /** Statuses 401 and 429 mean that the request had no effect, so a write is safe to repeat. */
  private async sendWithRetry(request: ApiRequest): Promise<CrmResponse> {
    const {tokenSource} = this.options;
    let accessToken = await tokenSource?.getAccessToken(null);
    let response = await this.sendRequest(request, accessToken);
    if (response.status === 401 && accessToken) {
      accessToken = await tokenSource?.getAccessToken(accessToken);
      response = await this.sendRequest(request, accessToken);
    }
    const retryDelayMs = getRetryDelayMs(response, this.scope.clock.now());
    if (response.status === 429 && retryDelayMs <= MAX_INLINE_RETRY_DELAY_MS) {
      await this.scope.clock.sleep(retryDelayMs);
      response = await this.sendRequest(request, accessToken);
    }
    return response;
  }

  private sendRequest({method, path, query = {}, json}: ApiRequest, accessToken?: string) {
    const {baseUrl, headers, oauth} = this.options.config;
    const buildTokenHeader = oauth?.buildTokenHeader ?? buildBearerHeader;
    return this.scope.crmTransport.sendRequest(
      {
        method,
        url: `${baseUrl}${path}${buildQueryString(query)}`,
        headers: {
          Accept: 'application/json',
          ...(json && {'Content-Type': 'application/json'}),
          ...(accessToken && buildTokenHeader(accessToken)),
          ...headers,
        },
        body: json ? JSON.stringify(json) : null,
      },
      this.signal,
    );
  }
}
