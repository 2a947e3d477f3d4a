import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import type {Passkeys, WebAuthnJson} from './Passkeys';

const NO_CREDENTIAL_CODES = ['UserCancelled', 'NoCredentials'];

export const nativePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: creationOptions =>
    resolveCredential(Passkey.create(creationOptions as unknown as PasskeyCreateRequest)),
  getCredential: requestOptions =>
    resolveCredential(Passkey.get(requestOptions as unknown as PasskeyGetRequest)),
};

async function resolveCredential(request: Promise<object>): Promise<WebAuthnJson | null> {
  try {
    return {...(await request)};
  } catch (rejection) {
    // The library rejects with plain objects.
    const {error: code, message} = rejection as PasskeyError;
    if (NO_CREDENTIAL_CODES.includes(code)) {
      return null;
    }
    throw new Error(`Passkey request failed with ${code}: ${message}`);
  }
}
