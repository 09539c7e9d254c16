import type { Authenticator } from '@focus/client';
import { InputError } from '@focus/domain';
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

/** A browser does not tell cancelling from having no passkey, so that sites cannot probe for one. */
const CANCELLATIONS = ['NotAllowedError', 'AbortError'];

export function findAuthenticator(): Authenticator | null {
  if (!browserSupportsWebAuthn()) return null;

  return {
    create: (optionsJSON) => startRegistration({ optionsJSON }).catch(explain),
    prove: (optionsJSON) => startAuthentication({ optionsJSON }).catch(explain),
  };
}

function explain(error: unknown): null {
  if (!(error instanceof Error)) throw error;
  if (CANCELLATIONS.includes(error.name)) return null;
  if (error.name !== 'InvalidStateError') throw error;
  throw new InputError('This device already has a passkey for your account.');
}
