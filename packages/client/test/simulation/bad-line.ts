import { setImmediate } from 'node:timers/promises';

import { createTestNetwork } from '../test-network.ts';

/** A phone's connection, which loses, repeats and delays requests once it is spoiled. */
export function createBadLine(random) {
  const sockets = createTestNetwork();
  const delayed = [];
  const underWay = new Set();
  let isBad = false;
  let isOnline = true;

  const failure = () => new TypeError('Network request failed');

  /** The server gets the request, and nobody hears its answer. */
  const sendUnheard = (url, init) =>
    Promise.allSettled([fetch(url, { ...init, signal: null }).then((reply) => reply.bytes())]);

  const faults = {
    loseRequest: () => Promise.reject(failure()),
    async loseReply(url, init) {
      await sendUnheard(url, init);
      throw failure();
    },
    async repeat(url, init) {
      const [, reply] = await Promise.all([sendUnheard(url, init), fetch(url, init)]);
      return reply;
    },
    delay(url, init) {
      // A refresh token that turns up after its successor counts as stolen, by design.
      if (!url.endsWith('/refresh')) delayed.push([url, init]);
      return Promise.reject(failure());
    },
  };

  return {
    fetch(url, init) {
      if (!isOnline) return faults.loseRequest();

      const carry = isBad && random.chance(0.15) ? random.pick(Object.values(faults)) : fetch;
      const request = carry(url, init);
      underWay.add(request);
      return request.finally(() => underWay.delete(request));
    },
    /** Resolves once the device has stopped sending, whether or not it got through. */
    async quiet() {
      do {
        await Promise.allSettled(underWay);
        await setImmediate();
      } while (underWay.size > 0);
    },
    openSocket: sockets.openSocket,
    isOnline: () => isOnline,
    setOnline(wanted: boolean) {
      isOnline = wanted;
      if (wanted) sockets.goOnline();
      else sockets.goOffline();
    },
    hasDelayed: () => delayed.length > 0,
    spoil: () => void (isBad = true),
    mend: () => void (isBad = false),
    async deliverDelayed() {
      for (const [url, init] of delayed.splice(0)) await sendUnheard(url, init);
    },
  };
}
