import { generateKeyPairSync, hash, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const ES256 = -7;

const hex = (text: string) => Buffer.from(text, 'hex');

/** One DER value: its tag, its length and its contents. */
function der(tag: number, ...parts) {
  const contents = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const { length } = contents;
  const longForm = length < 256 ? [0x81, length] : [0x82, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.of(tag, ...(length < 128 ? [length] : longForm)), contents]);
}

const sequence = (...parts) => der(0x30, ...parts);
const namePart = (id: string, text: string) =>
  der(0x31, sequence(der(0x06, hex(id)), der(0x13, text)));

const VERSION_3_AND_SERIAL_1 = hex('a003020102020101');
const ECDSA_WITH_SHA256 = hex('300a06082a8648ce3d040302');
const ALWAYS = sequence(der(0x17, '200101000000Z'), der(0x18, '99991231235959Z'));

/** The country, maker, unit and model that WebAuthn asks of such a certificate. */
const NAME = sequence(
  namePart('550406', 'DE'),
  namePart('55040a', 'Test maker'),
  namePart('55040b', 'Authenticator Attestation'),
  namePart('550403', 'Test key'),
);

/** A sound, self-signed attestation certificate. It has no extensions, so it names no address. */
export function aTestCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = publicKey.export({ type: 'spki', format: 'der' });
  const facts = sequence(VERSION_3_AND_SERIAL_1, ECDSA_WITH_SHA256, NAME, ALWAYS, NAME, key);
  const signature = der(0x03, [0], sign('sha256', facts, privateKey));

  return { privateKey, certificate: sequence(facts, ECDSA_WITH_SHA256, signature) };
}

/** The same new passkey in the "packed" format, signed with a certificate's key or its own. */
export function attested({ id, response }, { privateKey, certificate }) {
  const bytesOf = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
  const envelope = isoCBOR.decodeFirst(bytesOf(response.attestationObject));
  const clientHash = hash('sha256', bytesOf(response.clientDataJSON), 'buffer');
  const signed = Buffer.concat([envelope.get('authData'), clientHash]);

  const statement = new Map().set('alg', ES256).set('sig', sign('sha256', signed, privateKey));
  if (certificate) statement.set('x5c', [certificate]);

  const encoded = isoCBOR.encode(envelope.set('fmt', 'packed').set('attStmt', statement));
  const attestationObject = Buffer.from(encoded).toString('base64url');
  return { id, response: { ...response, attestationObject } };
}
