import {useState} from 'react';

import type {EpochMs} from '@domain';

import {runAuthRequest} from '../services/runAuthRequest';

export interface CodeRequest {
  requestId: string;
  /** An email address or an E.164 number. */
  address: string;
  /** On the device's clock. */
  sentAt: EpochMs;
}

/** Holds the latest code that sendCode has sent. */
export function useCodeRequest(sendCode: (address: string) => Promise<{requestId: string}>) {
  const [request, setRequest] = useState<CodeRequest | null>(null);

  async function requestCode(address: string): Promise<void> {
    const {requestId} = await runAuthRequest(() => sendCode(address));
    setRequest({requestId, address, sentAt: Date.now()});
  }

  return {request, requestCode, clearRequest: () => setRequest(null)};
}
