/** The server could not be reached, or did not answer in time. */
export class OfflineError extends Error {
  override name = 'OfflineError';

  constructor(options?: ErrorOptions) {
    super('This needs a connection to the server. Try again when you are online.', options);
  }
}

/** The server answered with an error. The message is written for the user. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly code: string | undefined;

  constructor(status: number, message: string, code?: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
