export function createLegalFeature() {
  return { functions: {} };
}
