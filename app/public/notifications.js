// The service worker behind the browser's notifications, which outlive the tab that showed them.
const APP = new URL('.', self.location).href;

async function open(target) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // The most recently focused comes first.
  const tab = windows.find(
    ({ url, frameType }) => frameType === 'top-level' && url.startsWith(APP),
  );
  if (!tab) return self.clients.openWindow(`${APP}#alert=${encodeURIComponent(target)}`);
  tab.postMessage({ type: 'alert', target });
  return tab.focus();
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
