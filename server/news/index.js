export function createNews() {
  return {};
}
