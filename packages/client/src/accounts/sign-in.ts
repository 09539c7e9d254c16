import type { PasskeyRequestOptions, SignInReply, SignInRequest } from '@focus/domain';

import { saveAccount } from '../device-state.ts';
import type { Device } from '../device.ts';
import { changeCount } from '../sync/refused-changes.ts';
import type { Authenticator } from './authenticator.ts';
import { clearDevice } from './sign-out.ts';

export interface SignInChoice {
  /** Without this, a sign-in that would discard someone's unsent work fails with `OTHER_PERSON`. */
  mayDiscardUnsent?: boolean;
}

export async function requestSignInCode(device: Device, email: string): Promise<void> {
  await device.api.callSignedOut({ path: '/api/auth/code', body: { email } });
}

export function signInWithCode(
  device: Device,
  proof: { email: string; code: string },
  choice: SignInChoice = {},
): Promise<void> {
  return signIn(device, { path: '/api/auth/sign-in', proof, ...choice });
}

/** Does nothing if the person cancels the system's prompt. */
export async function signInWithPasskey(
  device: Device,
  authenticator: Authenticator,
  choice: SignInChoice = {},
): Promise<void> {
  const passkey = await authenticator.prove(
    await device.api.callSignedOut<PasskeyRequestOptions>({ path: '/api/auth/passkey/options' }),
  );
  if (passkey) await signIn(device, { path: '/api/auth/passkey', proof: { passkey }, ...choice });
}

/** The same person keeps their queued work. Anyone else starts on an empty device. */
async function signIn(
  device: Device,
  { path, proof, mayDiscardUnsent }: { path: string; proof: object } & SignInChoice,
): Promise<void> {
  const { describeDevice, tokenStore } = device.adapters;
  const earlier = device.state.getState().account;
  const mustKeepUnsent = !mayDiscardUnsent && (await device.read(changeCount('unsent'))) > 0;

  const request: SignInRequest = {
    ...proof,
    device: { ...describeDevice(), refreshTokenIn: tokenStore.refreshTokenIn },
    onlyAs: mustKeepUnsent ? earlier?.userId : undefined,
  };

  // One person's queue must never go up with another's token.
  await device.sync.stop();
  const reply = await device.api.callForTokens<SignInReply>({ path, body: request });
  const { userId, email, deviceId } = reply;

  const isSamePerson = earlier?.userId === userId;
  if (earlier && !isSamePerson) await clearDevice(device);

  const isLoaded = isSamePerson && earlier.isLoaded;
  await saveAccount(device, { userId, email, deviceId, isLoaded, isExpired: false });
  device.sync.start();
}
