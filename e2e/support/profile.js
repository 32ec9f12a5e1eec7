import { once } from 'node:events';
import { createServer } from 'node:net';
import { chromium } from '@playwright/test';
import WebSocket from 'ws';
import { findChromium } from '../../scripts/browser.js';

// Playwright's own switches keep a hidden tab running as if it were in front.
const KEPT_AWAKE = [
  '--disable-background-timer-throttling',
  '--disable-backgrounding-occluded-windows',
  '--disable-renderer-backgrounding',
];

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Calls `work` in a tab over a bare DevTools socket, which leaves a hidden tab hidden. */
async function evaluate(address, work) {
  const ws = new WebSocket(address);
  await once(ws, 'open');
  const params = { expression: `(${work})()`, awaitPromise: true, returnByValue: true };
  ws.send(JSON.stringify({ id: 1, method: 'Runtime.evaluate', params }));
  const [reply] = await once(ws, 'message');
  ws.close();
  return JSON.parse(reply).result.result.value;
}

/** Chromium forgets a notification that is listed while being shown, so this waits for the app. */
async function listNotifications() {
  const requests = performance.getEntriesByType('resource');
  if (!requests.some(({ name }) => name.endsWith('/delivered'))) return [];
  const registration = await navigator.serviceWorker.getRegistration('/app/notifications/');
  return (await registration.getNotifications()).map(({ title }) => title);
}

/**
 * A desktop browser's ordinary profile, in which `origin` may notify. The private profiles of other
 * tests cannot show notifications.
 */
export async function openProfile(origin) {
  const port = await freePort();
  const executablePath = findChromium() ?? chromium.executablePath();
  const args = [`--remote-debugging-port=${port}`];
  const launched = await chromium.launch({ executablePath, args, ignoreDefaultArgs: KEPT_AWAKE });
  const control = await launched.newBrowserCDPSession();
  await control.send('Browser.grantPermissions', { origin, permissions: ['notifications'] });

  const browser = await chromium.connectOverCDP(`http://127.0.0.1:${port}`, { noDefaults: true });
  const [context] = browser.contexts();
  const page = await context.newPage();
  await page.addInitScript(() => performance.setResourceTimingBufferSize(10_000));
  const { targetInfo } = await (await context.newCDPSession(page)).send('Target.getTargetInfo');
  const address = `ws://127.0.0.1:${port}/devtools/page/${targetInfo.targetId}`;

  return {
    page,
    close: () => launched.close(),
    /** The titles of the notifications that the browser is showing. */
    shown: () => evaluate(address, listNotifications),
    visibility: () => evaluate(address, () => document.visibilityState),
    /** Playwright keeps its pages visible, so it lets go of `page` before another tab covers it. */
    async hide() {
      await browser.close();
      await control.send('Target.createTarget', { url: 'about:blank' });
    },
    /** The system's tray is out of reach, so its click is raised in the worker. */
    tapNotification: () =>
      context
        .serviceWorkers()
        .find((worker) => worker.url().endsWith('/notifications.js'))
        .evaluate(async () => {
          const [notification] = await self.registration.getNotifications();
          self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
        }),
  };
}
