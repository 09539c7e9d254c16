import type {
  NewPasskey,
  PasskeyCreationOptions,
  PasskeyProof,
  PasskeyRequestOptions,
} from '@focus/domain';

/** The system's passkey prompts. Each resolves to null when the person cancels. */
export interface Authenticator {
  create(options: PasskeyCreationOptions): Promise<NewPasskey | null>;
  prove(options: PasskeyRequestOptions): Promise<PasskeyProof | null>;
}
