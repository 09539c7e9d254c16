import { type Instant, REFRESH_PATH, type TokenReply } from '@focus/domain';

import type { DeviceAdapters } from '../adapters.ts';
import { saveAccount, type DeviceStateStore } from '../device-state.ts';
import type { Store } from '../store/store.ts';
import type { CorrectedClock } from './corrected-clock.ts';
import { hasStatus, OfflineError } from './errors.ts';
import {
  readBytes,
  readJson,
  sendRequest,
  type ApiRequest,
  type ReadBody,
} from './send-request.ts';

export type Api = ReturnType<typeof createApi>;

/** Calls the server, and keeps the tokens fresh. */
export function createApi(parts: {
  adapters: DeviceAdapters;
  store: Store;
  state: DeviceStateStore;
  clock: CorrectedClock;
}) {
  const { adapters, state, clock } = parts;
  let accessToken: string | undefined;
  let refreshing: Promise<string> | undefined;

  const callSignedOut = <Reply>(request: ApiRequest) =>
    sendRequest(adapters, request, readJson<Reply>);

  /** For a request that earns tokens, which the device then keeps. */
  async function callForTokens<Reply extends TokenReply>(request: ApiRequest): Promise<Reply> {
    const reply = await clock.measure(() => callSignedOut<Reply>(request));
    if (reply.refreshToken) await adapters.tokenStore.write(reply.refreshToken);
    accessToken = reply.accessToken;
    return reply;
  }

  async function refresh(): Promise<string> {
    const refreshToken = await adapters.tokenStore.read().catch((cause: unknown) => {
      throw new OfflineError({ cause });
    });

    try {
      const reply = await callForTokens({ path: REFRESH_PATH, body: { refreshToken } });
      return reply.accessToken;
    } catch (error) {
      const { account } = state.getState();
      if (account && hasStatus(error, 401))
        await saveAccount(parts, { ...account, isExpired: true });
      throw error;
    }
  }

  /** Callers share one refresh: a second, with an overtaken token, would look like theft. */
  async function getAccessToken(): Promise<string> {
    if (accessToken) return accessToken;
    refreshing ??= refresh().finally(() => (refreshing = undefined));
    return refreshing;
  }

  async function sendSignedIn<Body>(request: ApiRequest, readBody: ReadBody<Body>): Promise<Body> {
    const sentToken = await getAccessToken();
    try {
      return await sendRequest(adapters, { ...request, accessToken: sentToken }, readBody);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (accessToken === sentToken) accessToken = undefined;
      return sendRequest(adapters, { ...request, accessToken: await getAccessToken() }, readBody);
    }
  }

  const call = <Reply>(request: ApiRequest) => sendSignedIn(request, readJson<Reply>);

  return {
    call,
    callSignedOut,
    callForTokens,
    /** For a reply that tells the server's time, which then corrects the device's. */
    callTimed: <Reply extends { serverTime: Instant }>(request: ApiRequest) =>
      clock.measure(() => call<Reply>(request)),
    download: (request: ApiRequest) => sendSignedIn(request, readBytes),
    getAccessToken,

    async forgetTokens() {
      accessToken = undefined;
      await adapters.tokenStore.clear();
    },
  };
}
