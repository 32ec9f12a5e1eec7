export function createHistory() {
  return {};
}
