import type {Passkeys, WebAuthnJson} from '@core/passkeys';

export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,

  createCredential(creationOptions) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      creationOptions as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({publicKey}));
  },

  getCredential(requestOptions) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      requestOptions as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({publicKey}));
  },
};

async function serializeCredential(
  request: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = (await request) as PublicKeyCredential | null;
    return credential && {...credential.toJSON()};
  } catch (error) {
    // WebAuthn reports both cancellation and a missing passkey as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}
