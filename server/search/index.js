export function createSearch() {
  return {};
}
