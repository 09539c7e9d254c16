import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_NEW_KEY = 0x40;

const sha256 = (bytes) => createHash('sha256').update(bytes).digest();
const hex = (text: string) => Buffer.from(text, 'hex');
const base64Url = (...parts) => Buffer.concat(parts).toString('base64url');

/** Holds one passkey, and really signs with it. It has the shape of the client's `Authenticator`. */
export function createTestAuthenticator({ origin = 'http://localhost' } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = randomBytes(16);

  const clientData = (fields) => Buffer.from(JSON.stringify({ origin, ...fields }));
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.of(flags), Buffer.alloc(4)]);

  return {
    privateKey,

    async create({ challenge, rp }) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      const authData = Buffer.concat([
        header(rp.id, USER_PRESENT | USER_VERIFIED | HAS_NEW_KEY),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        // CBOR for { kty: EC2, alg: ES256, crv: P-256, x, y }
        hex('a5010203262001215820'),
        Buffer.from(x, 'base64url'),
        hex('225820'),
        Buffer.from(y, 'base64url'),
      ]);
      // CBOR for { fmt: 'none', attStmt: {}, authData }
      const envelope = hex('a363666d74646e6f6e656761747453746d74a068617574684461746158');

      return {
        id: base64Url(id),
        response: {
          clientDataJSON: base64Url(clientData({ type: 'webauthn.create', challenge })),
          attestationObject: base64Url(envelope, Buffer.of(authData.length), authData),
        },
      };
    },

    async prove({ challenge, rpId }, { isUserVerified = true, ...clientFields } = {}) {
      const data = clientData({ type: 'webauthn.get', challenge, ...clientFields });
      const authData = header(rpId, USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0));

      return {
        id: base64Url(id),
        response: {
          clientDataJSON: base64Url(data),
          authenticatorData: base64Url(authData),
          signature: base64Url(sign('sha256', Buffer.concat([authData, sha256(data)]), privateKey)),
        },
      };
    },
  };
}
