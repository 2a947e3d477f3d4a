import {setTimeout as sleep} from 'node:timers/promises';

import type {DocumentReference} from 'firebase-admin/firestore';

import {MINUTE_MS, type EpochMs, type IntegrationCredentials, type OAuthToken} from '@domain';

import {isWriteConflict} from '../server';
import {
  CrmError,
  renewToken,
  TOKEN_REQUEST_TIMEOUT_MS,
  type CrmScope,
  type OAuthConfig,
} from './engine';

const EXPIRY_MARGIN_MS = MINUTE_MS;
const REFRESH_LEASE_MS = 2 * TOKEN_REQUEST_TIMEOUT_MS;
const LEASE_POLL_INTERVAL_MS = 200;
const MAX_LEASE_POLL_COUNT = TOKEN_REQUEST_TIMEOUT_MS / LEASE_POLL_INTERVAL_MS;

function isTokenUsable(token: OAuthToken, rejectedToken: string | null, now: EpochMs): boolean {
  const isExpiring = token.expiresAt !== null && token.expiresAt - EXPIRY_MARGIN_MS <= now;
  return !isExpiring && token.accessToken !== rejectedToken;
}

/** Supplies the access token of stored credentials. One process at a time renews it. */
export class StoredTokenSource {
  private token: OAuthToken | null;
  /** Shared by parallel requests, so that none keeps polling after the operation has failed. */
  private pendingToken: Promise<OAuthToken> | null = null;

  constructor(
    private readonly scope: CrmScope,
    private readonly oauth: OAuthConfig,
    private readonly reference: DocumentReference<IntegrationCredentials>,
    private readonly credentials: IntegrationCredentials,
  ) {
    this.token = credentials.token;
  }

  async getAccessToken(rejectedToken: string | null): Promise<string> {
    if (!this.token || !isTokenUsable(this.token, rejectedToken, this.scope.clock.now())) {
      this.pendingToken ??= this.waitForToken(rejectedToken);
      this.token = await this.pendingToken;
      this.pendingToken = null;
    }
    return this.token.accessToken;
  }

  private async waitForToken(rejectedToken: string | null): Promise<OAuthToken> {
    for (let pollCount = 0; pollCount < MAX_LEASE_POLL_COUNT; pollCount++) {
      const token = await this.loadOrRenewToken(rejectedToken);
      if (token) {
        return token;
      }
      await sleep(LEASE_POLL_INTERVAL_MS);
    }
    throw new CrmError(
      'crmTimeout',
      `The refresh lease of ${this.reference.path} was not released`,
    );
  }

  /** Returns null if another caller holds the lease. */
  private async loadOrRenewToken(rejectedToken: string | null): Promise<OAuthToken | null> {
    const snapshot = await this.reference.get();
    const stored = snapshot.data();
    const now = this.scope.clock.now();
    if (stored?.connectionId !== this.credentials.connectionId) {
      throw new CrmError('crmAuthFailed', `${this.reference.path} was replaced or deleted`);
    }
    if (stored.token && isTokenUsable(stored.token, rejectedToken, now)) {
      return stored.token;
    }
    if ((stored.refreshLeaseUntil ?? 0) > now) {
      return null;
    }
    try {
      const lease = await this.reference.update(
        {refreshLeaseUntil: now + REFRESH_LEASE_MS},
        {lastUpdateTime: snapshot.updateTime},
      );
      let {token} = stored;
      try {
        token = await renewToken(this.scope, this.oauth, token);
      } finally {
        await this.reference.update(
          {token, refreshLeaseUntil: null},
          {lastUpdateTime: lease.writeTime},
        );
      }
      return token;
    } catch (error) {
      if (isWriteConflict(error)) {
        return null;
      }
      throw error;
    }
  }
}
