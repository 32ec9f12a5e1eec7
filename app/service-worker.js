/* global workbox, SHELL */
// Lets the web app start with no network. It holds the app's own files and never any data.
// scripts/service-worker.js puts Workbox and SHELL, the list of built files, above this.
const { matchPrecache, precacheAndRoute } = workbox.precaching;
const { NavigationRoute, registerRoute } = workbox.routing;

const PATIENCE_MS = 3000;

/** The server's page when it answers in time, so that a new release runs at the next start. */
async function openPage({ request }) {
  const live = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const reply = await Promise.race([live.catch(() => null), late]);
  if (reply && reply.status < 429) return reply;
  return (await matchPrecache('index.html')) ?? live;
}

registerRoute(new NavigationRoute(openPage));
precacheAndRoute(SHELL);
self.addEventListener('install', () => self.skipWaiting());
