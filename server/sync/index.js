export function createSync() {
  return {};
}
