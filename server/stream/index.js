export function createStream() {
  return {};
}
