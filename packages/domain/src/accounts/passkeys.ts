import { type } from '../fields.ts';
import { SignInRequest } from './sign-in.ts';

const Base64Url = type(/^[\w-]+={0,2}$/).atMostLength(16_000);

export const PasskeyId = type(/^[\w-]{1,1364}$/);

/** WebAuthn's creation options as JSON, narrowed to what phones and browsers both take. */
export interface PasskeyCreationOptions {
  challenge: string;
  timeout: number;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: { type: 'public-key'; id: string }[];
  authenticatorSelection: {
    residentKey: 'required';
    requireResidentKey: true;
    userVerification: 'required';
  };
  attestation: 'none';
}

/** It names no passkeys: the device offers its own, so nobody learns who has an account. */
export interface PasskeyRequestOptions {
  challenge: string;
  timeout: number;
  rpId: string;
  userVerification: 'required';
}

export const NewPasskey = type({
  id: PasskeyId,
  response: { clientDataJSON: Base64Url, attestationObject: Base64Url },
});
export type NewPasskey = typeof NewPasskey.infer;

export const PasskeyProof = type({
  id: PasskeyId,
  response: { clientDataJSON: Base64Url, authenticatorData: Base64Url, signature: Base64Url },
});
export type PasskeyProof = typeof PasskeyProof.infer;

export const PasskeySignIn = SignInRequest.merge({ passkey: PasskeyProof });
