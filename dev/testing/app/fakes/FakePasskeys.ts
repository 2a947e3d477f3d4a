import type {Passkeys, WebAuthnJson} from '@core/passkeys';

export class FakePasskeys implements Passkeys {
  hasSupport = true;
  /** The result of both credential methods. Null simulates cancellation. */
  credential: WebAuthnJson | null = {id: 'credential-1', type: 'public-key'};

  isSupported() {
    return this.hasSupport;
  }

  async createCredential() {
    return this.credential;
  }

  async getCredential() {
    return this.credential;
  }
}
