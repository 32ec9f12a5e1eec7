export function createMail() {
  return {};
}
