// A WebAuthn client and authenticator for discoverable ES256 credentials, without attestation.

import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { ports } from '../ports.js';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_DATA_FLAG = 0x40;
const AAGUID = Buffer.alloc(16);

// Both CBOR maps have a fixed layout, so their constant parts are literals.
// { kty: EC2, alg: ES256, crv: P-256, x: bytes(32) …, y: bytes(32) … }
const COSE_KEY_X_PREFIX = Buffer.from('a5010203262001215820', 'hex');
const COSE_KEY_Y_PREFIX = Buffer.from('225820', 'hex');
// { fmt: 'none', attStmt: {}, authData: bytes(one-byte length) … }
const ATTESTATION_PREFIX = Buffer.from(
  '\xa3\x63fmt\x64none\x67attStmt\xa0\x68authData\x58',
  'latin1',
);

function hashSha256(data) {
  return createHash('sha256').update(data).digest();
}

function encodeAttestedData(credentialId, publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return Buffer.concat([
    AAGUID,
    Buffer.from([0, credentialId.length]),
    credentialId,
    COSE_KEY_X_PREFIX,
    Buffer.from(x, 'base64url'),
    COSE_KEY_Y_PREFIX,
    Buffer.from(y, 'base64url'),
  ]);
}

function encodeAuthenticatorData({
  rpId,
  counter,
  isUserVerified = true,
  attestedData = Buffer.alloc(0),
}) {
  const flags =
    USER_PRESENT_FLAG |
    (isUserVerified ? USER_VERIFIED_FLAG : 0) |
    (attestedData.length > 0 ? ATTESTED_DATA_FLAG : 0);
  const counterBytes = Buffer.alloc(4);
  counterBytes.writeUInt32BE(counter);
  return Buffer.concat([hashSha256(rpId), Buffer.from([flags]), counterBytes, attestedData]);
}

function encodeClientData(type, challenge, { origin = `http://localhost:${ports.preview}` }) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function buildCredentialJson(id, response) {
  return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
}

/**
 * `create` and `get` take and return WebAuthn JSON; `get` uses the newest credential. Their
 * optional `overrides`, `{ origin, rpId, isUserVerified, counter }`, produce faulty responses.
 */
export function createSoftwareAuthenticator() {
  const credentials = [];

  function create(options, overrides = {}) {
    const excludedIds = options.excludeCredentials.map(({ id }) => id);
    if (credentials.some(({ id }) => excludedIds.includes(id))) {
      throw new DOMException('excludeCredentials lists a stored credential', 'InvalidStateError');
    }
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const rawId = randomBytes(16);
    const id = rawId.toString('base64url');
    credentials.push({ id, privateKey, userHandle: options.user.id, counter: 0 });

    const clientData = encodeClientData('webauthn.create', options.challenge, overrides);
    const authenticatorData = encodeAuthenticatorData({
      rpId: options.rp.id,
      counter: 0,
      attestedData: encodeAttestedData(rawId, publicKey),
      ...overrides,
    });
    const attestation = Buffer.concat([
      ATTESTATION_PREFIX,
      Buffer.from([authenticatorData.length]),
      authenticatorData,
    ]);
    return buildCredentialJson(id, {
      clientDataJSON: clientData.toString('base64url'),
      attestationObject: attestation.toString('base64url'),
    });
  }

  function get(options, overrides = {}) {
    const credential = credentials.at(-1);
    if (!credential) throw new DOMException('No credential is stored', 'NotAllowedError');
    credential.counter += 1;

    const clientData = encodeClientData('webauthn.get', options.challenge, overrides);
    const authenticatorData = encodeAuthenticatorData({
      rpId: options.rpId,
      counter: credential.counter,
      ...overrides,
    });
    const signedData = Buffer.concat([authenticatorData, hashSha256(clientData)]);
    return buildCredentialJson(credential.id, {
      clientDataJSON: clientData.toString('base64url'),
      authenticatorData: authenticatorData.toString('base64url'),
      signature: sign('sha256', signedData, credential.privateKey).toString('base64url'),
      userHandle: credential.userHandle,
    });
  }

  return { create, get };
}
