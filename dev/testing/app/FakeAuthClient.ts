import type {Account, AuthClient} from '@core/backend';
import {ClientError} from '@core/errors';
import {ObservableValue, type Listener} from '@core/observable';
import type {WorkspaceClaims} from '@domain';

export const FAKE_PASSWORD = 'correct-password';

/** Knows one account, which FAKE_PASSWORD or any custom token signs in. */
export class FakeAuthClient implements AuthClient {
  readonly currentAccount: ObservableValue<Account | null>;
  claims: WorkspaceClaims | null = null;

  constructor(
    public account: Account,
    isSignedIn: boolean,
  ) {
    this.currentAccount = new ObservableValue(isSignedIn ? account : null);
  }

  subscribeToAccount(listener: Listener<Account | null>) {
    listener(this.currentAccount.getValue());
    return this.currentAccount.subscribe(listener);
  }

  async signInWithPassword(email: string, password: string) {
    if (email !== this.account.email || password !== FAKE_PASSWORD) {
      throw new ClientError('invalidCredentials', `Wrong password or unknown email ${email}`);
    }
    this.currentAccount.setValue(this.account);
  }

  async signInWithCustomToken() {
    this.currentAccount.setValue(this.account);
  }

  async getClaims() {
    return this.claims;
  }

  async refreshIdToken() {
    this.currentAccount.setValue(this.currentAccount.getValue() && this.account);
  }

  async signOut() {
    this.currentAccount.setValue(null);
  }
}
