import { SECOND_MS, type ErrorReply } from '@focus/domain';

import type { DeviceAdapters } from '../adapters.ts';
import { ApiError, OfflineError } from './errors.ts';

const TIMEOUT_MS = 10 * SECOND_MS;
/** Once the server has answered, a large reply on a slow network gets longer to arrive. */
const DOWNLOAD_TIMEOUT_MS = 120 * SECOND_MS;

export interface ApiRequest {
  path: string;
  /** POST unless given. */
  method?: 'GET' | 'POST';
  body?: object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type ReadBody<Body> = (response: Response) => Promise<Body>;

/** The server is ours, so its replies are taken to have the types that the domain gives them. */
export const readJson = <Body>(response: Response) => response.json() as Promise<Body>;

export const readBytes: ReadBody<Uint8Array> = async (response) =>
  new Uint8Array(await response.arrayBuffer());

/** Throws an `ApiError` or an `OfflineError`, and nothing else. */
export async function sendRequest<Body>(
  { apiUrl, fetch }: Pick<DeviceAdapters, 'apiUrl' | 'fetch'>,
  request: ApiRequest & { accessToken?: string },
  readBody: ReadBody<Body>,
): Promise<Body> {
  const { path, method = 'POST', body, accessToken, timeoutMs = TIMEOUT_MS, signal } = request;

  const controller = new AbortController();
  const abort = () => controller.abort();
  let timeout = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  try {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
      credentials: 'include',
      signal: controller.signal,
    });
    if (!response.ok) throw await errorIn(response);

    clearTimeout(timeout);
    timeout = setTimeout(abort, DOWNLOAD_TIMEOUT_MS);
    return await readBody(response);
  } catch (error) {
    throw error instanceof ApiError ? error : new OfflineError({ cause: error });
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abort);
  }
}

/** An error that is not JSON comes from something on the way, such as a proxy or a hotel's Wi-Fi. */
async function errorIn(response: Response): Promise<Error> {
  if (!response.headers.get('content-type')?.includes('json')) {
    return new Error(`HTTP ${response.status}`);
  }
  const { message, code } = await readJson<ErrorReply>(response);
  return new ApiError(response.status, message, code);
}
