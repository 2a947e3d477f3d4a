/** WebAuthn options or a credential, in the JSON form that the server produces and verifies. */
export type WebAuthnJson = Record<string, unknown>;

/** Both credential methods resolve to null when the user cancels. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(creationOptions: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Also resolves to null when the device has no matching passkey. */
  getCredential(requestOptions: WebAuthnJson): Promise<WebAuthnJson | null>;
}
