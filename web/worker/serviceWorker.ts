// Keeps the whole app on the device. It never answers for the API: the outbox and the cache do that.
import { cacheNames } from 'workbox-core';
import { PrecacheController, type PrecacheEntry } from 'workbox-precaching';
import { createPartialResponse } from 'workbox-range-requests';

declare const self: ServiceWorkerGlobalScope;
/** Every file of this release. The build fills it in. */
declare const RELEASE_FILES: PrecacheEntry[];

const PAGE = '/index.html';
const NOT_A_SCREEN = /^\/(api\/|healthz$|config\.json$)/;
const HASHED_FILE = /^\/(_expo|assets)\//;
/** Files of earlier releases, which a tab that was opened before an update may still ask for. */
const RETIRED = 'retired-files';

const release = new PrecacheController();
release.addToCacheList(RELEASE_FILES);

async function retireEarlierFiles() {
  const [kept, retired] = await Promise.all([caches.open(cacheNames.precache), caches.open(RETIRED)]);
  for (const request of await kept.keys()) {
    const isRetired =
      HASHED_FILE.test(new URL(request.url).pathname) && !release.getCacheKeyForURL(request.url);
    const response = isRetired && (await kept.match(request));
    if (response) await retired.put(request, response);
  }
}

async function dropRetiredFilesIfUnused() {
  const openTabs = await self.clients.matchAll({ type: 'window' });
  if (openTabs.length === 0) await caches.delete(RETIRED);
}

/** The page's security headers follow the server's settings, which can change without a release. */
async function refreshPageHeaders() {
  const [fresh, kept] = await Promise.all([fetch(PAGE), release.matchPrecache(PAGE)]);
  const key = release.getCacheKeyForURL(PAGE);
  if (!key || fresh.redirected || (await fresh.clone().text()) !== (await kept?.text())) return;
  await (await caches.open(cacheNames.precache)).put(key, fresh);
}

function answer(request: Request, kept: Response | undefined) {
  if (!kept) return fetch(request);
  // Safari plays a sound only if it comes in the parts that it asks for.
  return request.headers.has('range') ? createPartialResponse(request, kept) : kept;
}

// A release takes over once all of it is stored, so the next load has it however many tabs stay open.
self.addEventListener('install', (event) =>
  event.waitUntil(release.install(event).then(() => self.skipWaiting())),
);

type Routable = ExtendableEvent & { addRoutes?: (rule: object) => Promise<void> };

// Where the browser allows it, calls to the API go out without waiting for this worker to decline them.
self.addEventListener('install', (event: Routable) => {
  const routing = event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' });
  event.waitUntil(Promise.allSettled([routing]));
});

self.addEventListener('activate', (event) =>
  event.waitUntil(
    retireEarlierFiles()
      .then(() => release.activate(event))
      .then(() => self.clients.claim()),
  ),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  const answerWith = (kept: Promise<Response | undefined>) =>
    event.respondWith(kept.then((response) => answer(request, response)));

  if (release.getCacheKeyForURL(pathname)) answerWith(release.matchPrecache(pathname));
  else if (HASHED_FILE.test(pathname)) answerWith(caches.match(pathname, { cacheName: RETIRED }));
  else if (request.mode === 'navigate' && !NOT_A_SCREEN.test(pathname)) {
    answerWith(release.matchPrecache(PAGE));
    event.waitUntil(Promise.allSettled([dropRetiredFilesIfUnused(), refreshPageHeaders()]));
  }
});

async function showTappedNotice(data: unknown) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  tab?.postMessage({ tappedNotice: data });
  await (tab ? tab.focus() : self.clients.openWindow('/'));
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(showTappedNotice(event.notification.data));
});
