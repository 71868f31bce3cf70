export function createCompanyFeature() {
  return { functions: {} };
}
