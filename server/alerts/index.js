export function createAlerts() {
  return {};
}
