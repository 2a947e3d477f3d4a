export interface CrmRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  body: string | null;
}

export interface CrmResponse {
  status: number;
  /** The Retry-After header. */
  retryAfter: string | null;
  body: string;
}

/** The only route from Dialtide to a CRM. */
export interface CrmTransport {
  /** Resolves for every HTTP status. Rejects with a CrmError if no response arrives. */
  sendRequest(request: CrmRequest, signal: AbortSignal): Promise<CrmResponse>;
  /** Returns the address at which the app opens the CRM page at url, or null if it must not. */
  resolvePageUrl(url: string): string | null;
}
