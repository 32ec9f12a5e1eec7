const PERMISSIONS = { default: 'undetermined', granted: 'granted', denied: 'denied' };

// The API is missing on plain HTTP and in some phone browsers.
const toPermission = (state) => PERMISSIONS[state] ?? 'denied';

let tapped;

/** The browser's notifications. A hidden tab keeps its socket, so there is no background check. */
export const notifier = {
  platform: 'web',
  closedNote: 'Push arrives while a tab of this app is open, even a hidden one.',
  permission: async () => toPermission(window.Notification?.permission),
  ask: async () => toPermission(await window.Notification?.requestPermission()),
  openSettings: null,

  async show({ id, title, body, at, data }) {
    // Tabs that race to show one fire share its tag, which makes it one notification.
    const notification = new window.Notification(title, { body, tag: id, timestamp: at });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapped(data);
    };
  },

  listen({ onTap }) {
    tapped = onTap;
  },

  async startChecks() {},
  async stopChecks() {},
};
