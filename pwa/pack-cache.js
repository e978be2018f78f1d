/* global PACK_URLS */
// The service worker's part for packs: it keeps the languages that were opened, and never all of them.
// The build puts PACK_URLS, this version's address for each language, in front of this file.

const PACK_CACHE = 'packs';

/** A pack is named `<language>.<hash>.pack`, so any version's address leads to this version's. */
function currentUrl(url) {
  return PACK_URLS[/([^/.]+)\.[^/]+\.pack$/.exec(url)?.[1]];
}

async function fetchPack(url) {
  const response = await fetch(url);
  // A host that answers every address with the app's page must not have that kept as a pack.
  if (!response.ok || response.headers.get('content-type')?.includes('text/html')) throw new Error(`${url} is missing`);
  return response;
}

async function keep(urls) {
  const cache = await caches.open(PACK_CACHE);
  const wanted = [...new Set(urls.map(currentUrl))].filter(Boolean);
  await Promise.all(wanted.map(async (url) => (await cache.match(url)) ?? cache.put(url, await fetchPack(url))));
}

async function keptUrls() {
  const cache = await caches.open(PACK_CACHE);
  return (await cache.keys()).map((request) => new URL(request.url).pathname);
}

async function dropOutdated() {
  const cache = await caches.open(PACK_CACHE);
  const outdated = (await keptUrls()).filter((url) => url !== currentUrl(url));
  await Promise.all(outdated.map((url) => cache.delete(url)));
}

async function answer(url) {
  const cache = await caches.open(PACK_CACHE);
  const kept = await cache.match(url);
  if (kept) return kept;
  const response = await fetchPack(url);
  // A full disk must not stop a lesson that has just been fetched.
  await cache.put(url, response.clone()).catch(() => {});
  return response;
}

// An update takes over only once it holds its own version of each kept pack.
self.addEventListener('install', (event) => event.waitUntil(keptUrls().then(keep)));
self.addEventListener('activate', (event) => event.waitUntil(dropOutdated()));

self.addEventListener('message', (event) => {
  if (event.data?.loadedPacks) event.waitUntil(keep(event.data.loadedPacks));
});

self.addEventListener('fetch', (event) => {
  const url = currentUrl(event.request.url);
  if (url) event.respondWith(answer(url));
});
