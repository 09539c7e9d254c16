import type { Authenticator } from '@focus/client';
import { InputError, type } from '@focus/domain';
import { Passkey } from 'react-native-passkey';

/** The library rejects with a plain object, not an `Error`. */
const Rejection = type({ error: 'string' });

const EXPLANATIONS: Record<string, string> = {
  NoCredentials: 'This phone has no passkey for the app. Sign in with an emailed code.',
  CredentialAlreadyExists: 'This phone already has a passkey for your account.',
  NoCreateOption: 'Turn on a screen lock and a password manager in Settings first.',
  BadConfiguration: 'This server is not set up for passkeys in the app.',
};

export function findAuthenticator(): Authenticator | null {
  if (!Passkey.isSupported()) return null;

  return {
    create: (options) => Passkey.create(options).catch(explain),
    prove: (options) => Passkey.get(options).catch(explain),
  };
}

function explain(rejection: unknown): null {
  if (!Rejection.allows(rejection)) throw rejection;
  if (rejection.error === 'UserCancelled') return null;
  throw new InputError(EXPLANATIONS[rejection.error] ?? 'The passkey did not work. Try again.');
}
