// Keeps the browser build's own files, so that it opens with no signal as the phone app does.
// It never touches the API. The build fills in the list.
const FILES = [];

const CACHE = "app-files";
const PAGE = "/index.html";
const PATIENCE_MS = 1500;
const NOT_THE_APP = /^\/(api|media|tours|\.well-known)\//;

const dropOldFiles = async () => {
  const cache = await caches.open(CACHE);
  const old = (await cache.keys()).filter(({ url }) => !FILES.includes(new URL(url).pathname));
  await Promise.all(old.map((request) => cache.delete(request)));
};

/** The server's page names the newest build; ours stands in when that is slow or failing. */
const freshOrKeptPage = async (request) => {
  const kept = await caches.match(PAGE);
  const fresh = fetch(request);
  if (!kept) return fresh;
  const usable = fresh.then(
    (response) => (response.status < 500 ? response : kept),
    () => kept,
  );
  return Promise.race([usable, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, kept))]);
};

self.addEventListener("install", (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(FILES)));
});

self.addEventListener("activate", (event) => {
  event.waitUntil(dropOldFiles().then(() => self.clients.claim()));
});

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (NOT_THE_APP.test(pathname)) return;
  if (request.mode === "navigate") event.respondWith(freshOrKeptPage(request));
  else if (FILES.includes(pathname)) {
    event.respondWith(caches.match(pathname).then((kept) => kept ?? fetch(request)));
  }
});
