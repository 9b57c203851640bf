/* global RELEASE -- put in front of this file by plugins/offlineApp.js */
// Keeps one whole release of the app. Any other request, the API's above all, is left alone.

const CACHE_PREFIX = 'farmtrace-app-';
const cacheName = CACHE_PREFIX + RELEASE.id;

// All files or none: a download that breaks off leaves the last release in charge.
const storeRelease = async () => {
  const cache = await caches.open(cacheName);
  await cache.addAll(RELEASE.paths);
  await globalThis.skipWaiting();
};

const dropOtherReleases = async () => {
  const others = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheName);
  await Promise.all(others.map((name) => caches.delete(name)));
  await globalThis.clients.claim();
};

globalThis.addEventListener('install', (event) => event.waitUntil(storeRelease()));
globalThis.addEventListener('activate', (event) => event.waitUntil(dropOtherReleases()));

// The cache comes first, because a weak signal would keep the user waiting on the network.
globalThis.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const path = pathname === '/' ? '/index.html' : pathname;
  if (event.request.method !== 'GET' || origin !== globalThis.origin || !RELEASE.paths.includes(path)) return;
  event.respondWith(caches.match(path, { cacheName, ignoreVary: true })
    .then((stored) => stored ?? fetch(event.request)));
});
