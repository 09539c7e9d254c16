/** The server's considered "no". The message is written for the user. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly code: string | undefined;

  constructor(statusCode: number, message: string, code?: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export const invalid = (message: string) => new Refusal(400, message);
export const notSignedIn = () => new Refusal(401, 'Sign in again to continue.');
export const notAllowed = (message: string) => new Refusal(403, message);
