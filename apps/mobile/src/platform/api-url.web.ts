/** The server serves the web client. */
export function readApiUrl(): string {
  return window.location.origin;
}
