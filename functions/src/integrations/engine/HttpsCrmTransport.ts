import axios from 'axios';
import {RequestFilteringHttpsAgent} from 'request-filtering-agent';

import {CrmError} from './CrmError';
import type {CrmRequest, CrmResponse, CrmTransport} from './CrmTransport';

const MAX_RESPONSE_BYTES = 10 * 1024 * 1024;
/** request-filtering-agent rejects with a plain Error, which only its message identifies. */
const BLOCKED_ADDRESS_PATTERN = /DNS lookup .* is not allowed/;

function isHttpsUrl(url: string): boolean {
  return URL.canParse(url) && new URL(url).protocol === 'https:';
}

/**
 * Reaches public HTTPS addresses only. The agent checks the resolved IP address of each connection.
 * Redirects are never followed, so a credential cannot be forwarded to another host.
 */
export class HttpsCrmTransport implements CrmTransport {
  constructor(private readonly agent = new RequestFilteringHttpsAgent({keepAlive: true})) {}

  async sendRequest(request: CrmRequest, signal: AbortSignal): Promise<CrmResponse> {
    const {method, url, headers, body} = request;
    if (!isHttpsUrl(url)) {
      throw new CrmError('crmAddressBlocked', 'url must be a valid URL with the https scheme');
    }
    try {
      const response = await axios.request<string>({
        method,
        url,
        headers,
        data: body ?? undefined,
        signal,
        httpsAgent: this.agent,
        proxy: false,
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_BYTES,
        responseType: 'text',
        validateStatus: null,
      });
      const retryAfter = response.headers['retry-after'] ?? null;
      return {status: response.status, retryAfter, body: response.data};
    } catch (error) {
      // The axios error holds the request headers, so only its message is kept.
      const message = `Request to ${new URL(url).host} failed: ${String(error)}`;
      if (signal.aborted) {
        throw new CrmError('crmTimeout', message);
      }
      const isBlocked = BLOCKED_ADDRESS_PATTERN.test(message);
      throw new CrmError(isBlocked ? 'crmAddressBlocked' : 'crmUnreachable', message);
    }
  }

  resolvePageUrl(url: string): string | null {
    return isHttpsUrl(url) ? url : null;
  }
}
