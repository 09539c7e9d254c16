/** Keeps a copy of the web client, so that it opens offline. It never touches the API. */

// Written by the build. A change in it is what makes the browser install this worker anew.
self.importScripts('/build-files.js');
const { version, urls } = self.build;

const PAGE_TIMEOUT_MS = 3000;

self.addEventListener('install', (event) => event.waitUntil(saveBuild()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;

  event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
});

async function saveBuild() {
  const cache = await self.caches.open(version);
  await cache.addAll(urls);
  await self.skipWaiting();
}

/** The build before this one stays, since a tab that still runs it may load more of its files. */
async function takeOver() {
  const earlier = (await self.caches.keys()).filter((name) => name !== version);
  for (const name of earlier.slice(0, -1)) await self.caches.delete(name);
  await self.clients.claim();
}

/** The server comes first, so that a reload always brings the newest build. */
async function openPage(request) {
  const saved = await self.caches.match('/index.html', { cacheName: version, ignoreVary: true });
  if (!saved) return fetch(request);

  try {
    const response = await fetch(request, { signal: AbortSignal.timeout(PAGE_TIMEOUT_MS) });
    return response.status < 500 ? response : saved;
  } catch {
    return saved;
  }
}

async function openFile(request) {
  return (
    (await self.caches.match(request, { cacheName: version, ignoreVary: true })) ??
    (await self.caches.match(request, { ignoreVary: true })) ??
    fetch(request)
  );
}
