import type {CrmFailureCode} from '@domain';
import {CrmError} from '@functions/integrations/engine/CrmError';
import type {
  CrmRequest,
  CrmResponse,
  CrmTransport,
} from '@functions/integrations/engine/CrmTransport';

import type {FakeCrmAccount} from './fakeCrmAccount';

export type FakeCrmResult = CrmResponse | {errorCode: CrmFailureCode; message: string};

/** Sends every CRM request and page to the fake CRM service, whatever host it names. */
export class FakeCrmClient implements CrmTransport {
  constructor(private readonly serviceUrl: string) {}

  async sendRequest(request: CrmRequest, signal: AbortSignal): Promise<CrmResponse> {
    const result = await this.postJson<FakeCrmResult>('/requests', request, signal).catch(error => {
      throw new CrmError(signal.aborted ? 'crmTimeout' : 'crmUnreachable', String(error));
    });
    if ('errorCode' in result) {
      throw new CrmError(result.errorCode, result.message);
    }
    return result;
  }

  resolvePageUrl(url: string): string {
    return `${this.serviceUrl}/page?${new URLSearchParams({url})}`;
  }

  /** See FakeCrm.updateAccount. Without change, reads the account. */
  updateAccount(key: string, change: Partial<FakeCrmAccount> = {}): Promise<FakeCrmAccount> {
    return this.postJson(`/accounts/${key}`, change);
  }

  private async postJson<Result>(
    path: string,
    json: object,
    signal?: AbortSignal,
  ): Promise<Result> {
    const response = await fetch(`${this.serviceUrl}${path}`, {
      method: 'POST',
      body: JSON.stringify(json),
      signal,
    });
    return (await response.json()) as Result;
  }
}
