import { describe, expect, test } from 'vitest';

import { A_PHONE, anApiPerson, post } from '../api-person.ts';
import { serverForFile } from '../server-for-file.ts';
import { minutes } from '../test-clock.ts';
import { aTestCertificate, attested } from './test-attestation.ts';
import { createTestAuthenticator } from './test-authenticator.ts';

const FINGERPRINT = Array(32).fill('FA').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vr6-vo';

const server = await serverForFile({
  settings: {
    APP_ID: 'example.focus',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});

const creationOptions = async (person) => (await person.call('/api/account/passkeys/options')).body;
const signIn = (passkey) => post(server, '/api/auth/passkey', { passkey, device: A_PHONE });

async function aPersonWithPasskey() {
  const person = await anApiPerson(server);
  const authenticator = createTestAuthenticator();
  const passkey = await authenticator.create(await creationOptions(person));
  await person.call('/api/account/passkeys', passkey);

  const prove = async (overrides?) =>
    authenticator.prove((await post(server, '/api/auth/passkey/options')).body, overrides);
  return { ...person, authenticator, passkeyId: passkey.id, prove };
}

describe('signing in with a passkey', () => {
  test('it opens the account that added it', async () => {
    const mara = await aPersonWithPasskey();

    const reply = await signIn(await mara.prove());

    expect(reply.body).toMatchObject({ userId: mara.userId, email: mara.email });
  });

  test('it works from the Android app', async () => {
    const mara = await aPersonWithPasskey();

    expect((await signIn(await mara.prove({ origin: ANDROID_ORIGIN }))).status).toBe(200);
  });

  test.each([
    ['another site', { origin: 'https://other.example' }],
    ['a challenge that the server did not give', { challenge: 'bWFkZS11cA' }],
    ['someone who did not unlock the device', { isUserVerified: false }],
  ])('a proof for %s is refused', async (_case, overrides) => {
    const mara = await aPersonWithPasskey();

    expect((await signIn(await mara.prove(overrides))).status).toBe(400);
  });

  test('a proof signed with another key is refused', async () => {
    const [mara, theo] = [await aPersonWithPasskey(), await aPersonWithPasskey()];

    expect((await signIn({ ...(await theo.prove()), id: mara.passkeyId })).status).toBe(400);
  });

  test('a proof works once', async () => {
    const proof = await (await aPersonWithPasskey()).prove();
    await signIn(proof);

    expect((await signIn(proof)).status).toBe(400);
  });

  test('a proof expires after five minutes', async () => {
    const proof = await (await aPersonWithPasskey()).prove();

    await server.advance(minutes(5));

    expect((await signIn(proof)).status).toBe(400);
  });
});

describe('adding a passkey', () => {
  const aPasskeyFor = async (person, authenticator = createTestAuthenticator()) =>
    authenticator.create(await creationOptions(person));

  test.each([
    ['its own key is taken', undefined, 200],
    ['a certificate is refused', aTestCertificate(), 400],
  ])('one that vouches for itself with %s', async (_case, certified, status) => {
    const mara = await anApiPerson(server);
    const authenticator = createTestAuthenticator();
    const passkey = attested(await aPasskeyFor(mara, authenticator), certified ?? authenticator);

    const reply = await mara.call('/api/account/passkeys', passkey);

    expect(reply.status).toBe(status);
  });

  test('the twenty-first is refused, even if it was begun when there was room', async () => {
    const mara = await anApiPerson(server);
    const [last, ...twenty] = await Promise.all(
      Array.from({ length: 21 }, () => aPasskeyFor(mara)),
    );
    for (const passkey of twenty) await mara.call('/api/account/passkeys', passkey);

    const reply = await mara.call('/api/account/passkeys', last);

    expect(reply.body.message).toBe('An account can have 20 passkeys. Remove one first.');
  });
});

describe('managing passkeys and devices', () => {
  test('a removed passkey no longer signs in', async () => {
    const mara = await aPersonWithPasskey();

    await mara.call('/api/account/passkeys/remove', { passkeyId: mara.passkeyId });

    expect((await signIn(await mara.prove())).body.message).toMatch(/belongs to no account/);
  });

  test("nobody can remove another person's passkey", async () => {
    const [mara, theo] = [await aPersonWithPasskey(), await anApiPerson(server)];

    await theo.call('/api/account/passkeys/remove', { passkeyId: mara.passkeyId });

    expect((await signIn(await mara.prove())).status).toBe(200);
  });

  test("nobody can take over another person's passkey", async () => {
    const [mara, theo] = [await aPersonWithPasskey(), await anApiPerson(server)];
    const again = await mara.authenticator.create(await creationOptions(theo));

    const reply = await theo.call('/api/account/passkeys', again);

    expect(reply.body.message).toBe('That passkey is already in use.');
  });

  test("nobody can sign out another person's device", async () => {
    const [mara, theo] = [await anApiPerson(server), await anApiPerson(server)];

    await theo.call('/api/account/devices/sign-out', { deviceId: mara.deviceId });

    expect((await mara.pushAll([])).status).toBe(200);
  });
});

describe('association files', () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();

  test("Apple's names the team and the app", async () => {
    expect(await read('apple-app-site-association')).toEqual({
      webcredentials: { apps: ['ABCDE12345.example.focus'] },
    });
  });

  test("Android's names the app and its certificate", async () => {
    expect(await read('assetlinks.json')).toMatchObject([
      { target: { package_name: 'example.focus', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });
});
