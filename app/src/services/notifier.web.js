const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' };
const BASE = __DEV__ ? '/' : '/app/';
const COLD_TAP = '#alert=';

// These are missing on plain HTTP and in some phone browsers.
const { Notification } = window;
const { serviceWorker } = navigator;

const toPermission = (state) => (serviceWorker && PERMISSIONS[state]) || 'unsupported';

/** Its scope holds no page, so it stands apart from the worker that keeps the app offline. */
async function activeWorker() {
  const scope = `${BASE}notifications/`;
  const registration = await serviceWorker.register(`${BASE}notifications.js`, { scope });
  const starting = registration.installing ?? registration.waiting;
  while (!registration.active && starting.state !== 'redundant') {
    await new Promise((resolve) =>
      starting.addEventListener('statechange', resolve, { once: true }),
    );
  }
  return registration;
}

/** The browser's notifications. A hidden tab keeps its socket, so there is no background check. */
export const notifier = {
  device: { platform: 'web', name: 'Browser' },
  closedNote: 'Arrives while a tab of this app is open, even a hidden one.',
  permission: async () => toPermission(Notification?.permission),
  ask: async () => toPermission(await Notification?.requestPermission()),
  asksWithoutTap: false,
  openSettings: null,

  async show({ id, title, body, at, target }) {
    const options = { body, tag: id, timestamp: at, data: target, icon: `${BASE}favicon.ico` };
    await (await activeWorker()).showNotification(title, options);
  },

  listen({ onTap }) {
    serviceWorker?.addEventListener('message', ({ data }) => {
      if (data?.type === 'alert') onTap(data.target);
    });
    serviceWorker?.startMessages();
    const { hash, pathname } = window.location;
    if (!hash.startsWith(COLD_TAP)) return;
    window.history.replaceState(null, '', pathname);
    onTap(new URLSearchParams(hash.slice(1)).get('alert'));
  },

  async startChecks() {},
  async stopChecks() {},
};
