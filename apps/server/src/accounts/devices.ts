import { randomUUID } from 'node:crypto';

import type { DeviceDetails, SignedInDevice } from '@focus/domain';

import type { Db } from '../db/connect.ts';
import { notSignedIn } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import type { Caller } from './authenticate.ts';
import type { Grant } from './tokens.ts';

export function listDevices(db: Db, userId: string): Promise<SignedInDevice[]> {
  return db
    .selectFrom('devices')
    .select(['id', 'name', 'signedInAt', 'lastSeenAt'])
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .execute();
}

export async function signInDevice(
  { db, now }: Services,
  userId: string,
  device: DeviceDetails,
): Promise<Grant> {
  const id = randomUUID();
  const name = device.refreshTokenIn === 'cookie' ? `Browser on ${device.name}` : device.name;
  await db
    .insertInto('devices')
    .values({ id, userId, name, usedGeneration: 0, signedInAt: now(), lastSeenAt: now() })
    .execute();
  return { userId, deviceId: id, generation: 1 };
}

/**
 * A refresh token stays valid until its successor is used, so a lost reply signs nobody out.
 * One that turns up after that has been copied, and ends the device's access.
 */
export async function renewGrant(services: Services, grant: Grant): Promise<Grant> {
  const renewed = await services.db
    .updateTable('devices')
    .set({ usedGeneration: grant.generation, lastSeenAt: services.now() })
    .where('id', '=', grant.deviceId)
    .where('usedGeneration', '<=', grant.generation)
    .returning('id')
    .executeTakeFirst();

  if (!renewed) {
    await signOutDevice(services, grant);
    throw notSignedIn();
  }
  return { ...grant, generation: grant.generation + 1 };
}

export async function signOutDevice({ db, events }: Services, { userId, deviceId }: Caller) {
  await db.deleteFrom('devices').where('id', '=', deviceId).where('userId', '=', userId).execute();
  events.publish([{ type: 'signedOut', userId, deviceId }]);
}
