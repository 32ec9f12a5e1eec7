const channel = new BroadcastChannel('fmd');

export const tabs = {
  tell: (message) => channel.postMessage(message),
  listen: (handler) => channel.addEventListener('message', ({ data }) => handler(data)),
  // Browsers give no locks to a page on plain http.
  exclusively: (name, work) => (navigator.locks ? navigator.locks.request(name, work) : work()),
  reload: () => window.location.reload(),
};
