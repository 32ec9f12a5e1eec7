export function createMarket() {
  return {};
}
