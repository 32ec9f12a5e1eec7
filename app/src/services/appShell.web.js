export function keepAppShell() {
  if (__DEV__) return;
  // Browsers allow no worker on plain http or in some private modes. The app runs without it.
  navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(() => {});
}
