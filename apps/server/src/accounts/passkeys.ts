import type {
  NewPasskey,
  PasskeyCreationOptions,
  PasskeyProof,
  PasskeyRequestOptions,
  SavedPasskey,
} from '@focus/domain';

import type { Db } from '../db/connect.ts';
import { invalid } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import type { Caller } from './authenticate.ts';
import { issueChallenge } from './passkey-challenges.ts';
import { relyingPartyId } from './relying-party.ts';
import { PASSKEY_ALGORITHMS, verifyAssertion, verifyRegistration } from './webauthn.ts';

const MAX_PASSKEYS = 20;

export function listPasskeys(db: Db, userId: string): Promise<SavedPasskey[]> {
  return db
    .selectFrom('passkeys')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

function requireRoomBeside(saved: SavedPasskey[]): void {
  if (saved.length >= MAX_PASSKEYS) {
    throw invalid(`An account can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
  }
}

export async function passkeyCreationOptions(
  services: Services,
  userId: string,
): Promise<PasskeyCreationOptions> {
  const saved = await listPasskeys(services.db, userId);
  requireRoomBeside(saved);

  const { email, displayName } = await services.db
    .selectFrom('users')
    .select(['email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  return {
    ...(await issueChallenge(services, userId)),
    rp: { id: relyingPartyId(services.config), name: 'Focus Timer Invoicing' },
    user: { id: Buffer.from(userId).toString('base64url'), name: email, displayName },
    pubKeyCredParams: PASSKEY_ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: saved.map(({ id }) => ({ type: 'public-key', id })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
  };
}

/** The passkey is named after the device that made it. */
export async function addPasskey(services: Services, caller: Caller, passkey: NewPasskey) {
  const { db, now } = services;
  const { id, publicKey, counter } = await verifyRegistration(services, caller.userId, passkey);
  requireRoomBeside(await listPasskeys(db, caller.userId));
  const name = db.selectFrom('devices').select('name').where('id', '=', caller.deviceId);

  await db
    .insertInto('passkeys')
    .values({ id, userId: caller.userId, name, publicKey, counter, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid('That passkey is already in use.'));
}

export async function removePasskey(db: Db, userId: string, id: string): Promise<void> {
  await db.deleteFrom('passkeys').where('id', '=', id).where('userId', '=', userId).execute();
}

export async function passkeyRequestOptions(services: Services): Promise<PasskeyRequestOptions> {
  return {
    ...(await issueChallenge(services, null)),
    rpId: relyingPartyId(services.config),
    userVerification: 'required',
  };
}

/** Resolves to the person whose passkey it is, or throws. */
export async function verifyPasskeyProof(services: Services, proof: PasskeyProof) {
  const { userId, email, ...credential } = await services.db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.userId')
    .select(['passkeys.id', 'publicKey', 'counter', 'userId', 'email'])
    .where('passkeys.id', '=', proof.id)
    .executeTakeFirstOrThrow(() =>
      invalid('That passkey belongs to no account any more. Sign in with an emailed code.'),
    );

  const counter = await verifyAssertion(services, credential, proof);
  await services.db
    .updateTable('passkeys')
    .set({ counter, lastUsedAt: services.now() })
    .where('id', '=', credential.id)
    .execute();
  return { id: userId, email };
}
