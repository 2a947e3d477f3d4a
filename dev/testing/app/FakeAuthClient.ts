import type {Account, AuthClient} from '@core/backend';
import {ClientError} from '@core/errors';
import {ObservableValue, type Listener} from '@core/observable';
import type {WorkspaceClaims} from '@domain';

export const FAKE_PASSWORD = 'correct-password';

/** Knows one account, which FAKE_PASSWORD or any custom token signs in. */
export class FakeAuthClient implements AuthClient {
  readonly currentAccount: ObservableValue<Account | null>;
  claims: WorkspaceClaims | null = null;
  password = FAKE_PASSWORD;
  signInTime = 0;
  verificationEmailCount = 0;
  readonly passwordResetEmails: string[] = [];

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
    if (email !== this.account.email || password !== this.password) {
      throw new ClientError('invalidCredentials', `Wrong password or unknown email ${email}`);
    }
    this.startSession();
  }

  async signInWithCustomToken() {
    this.startSession();
  }

  async createAccount({email, password}: {email: string; password: string}) {
    if (email === this.account.email) {
      throw new ClientError('emailAlreadyInUse', `email ${email} has an account`);
    }
    this.account = {id: 'new-account', email, isEmailVerified: false};
    this.password = password;
    this.claims = null;
    this.startSession();
  }

  async sendVerificationEmail() {
    this.verificationEmailCount += 1;
  }

  async sendPasswordResetEmail(email: string) {
    this.passwordResetEmails.push(email);
  }

  async updatePassword(password: string) {
    this.password = password;
  }

  reloadAccount() {
    return this.refreshIdToken();
  }

  async getSignInTime() {
    return this.signInTime;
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

  private startSession() {
    this.signInTime = Date.now();
    this.currentAccount.setValue(this.account);
  }
}
