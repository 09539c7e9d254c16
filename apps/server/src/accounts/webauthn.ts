import type { NewPasskey, PasskeyProof } from '@focus/domain';
import type { WebAuthnCredential } from '@simplewebauthn/server';

import { invalid } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { spendChallenge } from './passkey-challenges.ts';
import { passkeyOrigins, relyingPartyId } from './relying-party.ts';

/** ES256 and RS256, which between them cover every platform. */
export const PASSKEY_ALGORITHMS = [-7, -257];

/** Its certificate parsers take memory that a server with no passkeys in use can spare. */
const loadLibrary = () => import('@simplewebauthn/server');

export async function verifyRegistration(services: Services, userId: string, passkey: NewPasskey) {
  const { verifyRegistrationResponse } = await loadLibrary();

  return refuseUnlessVerified(services, async () => {
    if (await hasCertificates(passkey)) return undefined;

    const { registrationInfo } = await verifyRegistrationResponse({
      ...expectations(services, userId),
      response: asCredential(passkey),
      supportedAlgorithmIDs: PASSKEY_ALGORITHMS,
    });
    return registrationInfo?.credential;
  });
}

/** Resolves to the passkey's new count of uses. */
export async function verifyAssertion(
  services: Services,
  credential: WebAuthnCredential,
  proof: PasskeyProof,
) {
  const { verifyAuthenticationResponse } = await loadLibrary();

  return refuseUnlessVerified(services, async () => {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expectations(services, null),
      response: asCredential(proof),
      credential,
    });
    return verified ? authenticationInfo.newCounter : undefined;
  });
}

/** None are asked for, and checking them would fetch whatever addresses they name. */
async function hasCertificates({ response }: NewPasskey): Promise<boolean> {
  const { decodeAttestationObject, isoBase64URL } = await import('@simplewebauthn/server/helpers');
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));

  const isSelfSigned =
    attestation.get('fmt') === 'packed' && !attestation.get('attStmt').get('x5c');
  return attestation.get('fmt') !== 'none' && !isSelfSigned;
}

function expectations(services: Services, userId: string | null) {
  return {
    expectedChallenge: (challenge: string) => spendChallenge(services, userId, challenge),
    expectedOrigin: passkeyOrigins(services.config),
    expectedRPID: relyingPartyId(services.config),
    requireUserVerification: true,
  };
}

function asCredential<Response>({ id, response }: { id: string; response: Response }) {
  return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} } as const;
}

/** The library throws for a wrong origin or challenge, and returns for a wrong signature. */
async function refuseUnlessVerified<Result>(
  { logger }: Services,
  verify: () => Promise<Result | undefined>,
): Promise<Result> {
  const result = await verify().catch((err: unknown) => logger.info({ err }, 'Refused a passkey'));
  if (result === undefined) throw invalid('That passkey could not be checked. Try again.');
  return result;
}
