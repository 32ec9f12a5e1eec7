export function createCompanies() {
  return {};
}
