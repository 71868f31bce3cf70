export function createScreeningFeature() {
  return { functions: {} };
}
