import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';

import {isoCBOR} from '@simplewebauthn/server/helpers';
import {mapValues} from 'es-toolkit';

import {buildDevConfig} from '../../devConfig';

/** User present and user verified. */
const ASSERTION_FLAGS = 0x05;
/** Also: attested credential data included. */
const ATTESTATION_FLAGS = 0x45;

type WebAuthnOptions = Record<string, unknown>;

const computeSha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();

/** One ES256 passkey for the relying party "localhost". Its counter stays 0, as when synced. */
export class SoftwareAuthenticator {
  origin = `http://localhost:${buildDevConfig().ports.preview}`;
  private readonly keyPair = generateKeyPairSync('ec', {namedCurve: 'P-256'});

  constructor(readonly credentialId = randomBytes(16)) {}

  createCredential({challenge}: WebAuthnOptions) {
    const aaguid = Buffer.alloc(16);
    const authData = Buffer.concat([
      this.buildAuthenticatorData(ATTESTATION_FLAGS),
      aaguid,
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      this.encodePublicKey(),
    ]);
    const attestation = {fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData)};
    return this.buildCredential({
      clientDataJSON: this.buildClientData('webauthn.create', challenge),
      attestationObject: Buffer.from(isoCBOR.encode(new Map(Object.entries(attestation)))),
    });
  }

  getCredential({challenge}: WebAuthnOptions) {
    const clientDataJSON = this.buildClientData('webauthn.get', challenge);
    const authenticatorData = this.buildAuthenticatorData(ASSERTION_FLAGS);
    const signedData = Buffer.concat([authenticatorData, computeSha256(clientDataJSON)]);
    const signature = sign('sha256', signedData, this.keyPair.privateKey);
    return this.buildCredential({clientDataJSON, authenticatorData, signature});
  }

  /** A COSE key with the labels kty = EC2, alg = ES256, crv = P-256, x and y. */
  private encodePublicKey(): Uint8Array {
    const {x, y} = this.keyPair.publicKey.export({format: 'jwk'});
    return isoCBOR.encode(
      new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, new Uint8Array(Buffer.from(x!, 'base64url'))],
        [-3, new Uint8Array(Buffer.from(y!, 'base64url'))],
      ]),
    );
  }

  private buildAuthenticatorData(flags: number): Buffer {
    const counter = Buffer.alloc(4);
    return Buffer.concat([computeSha256('localhost'), Buffer.of(flags), counter]);
  }

  private buildClientData(type: string, challenge: unknown): Buffer {
    return Buffer.from(JSON.stringify({type, challenge, origin: this.origin}));
  }

  private buildCredential(fields: Record<string, Buffer>) {
    const id = this.credentialId.toString('base64url');
    const response = mapValues(fields, bytes => bytes.toString('base64url'));
    return {id, rawId: id, type: 'public-key', clientExtensionResults: {}, response};
  }
}
