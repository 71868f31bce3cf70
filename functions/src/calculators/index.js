export function createCalculatorsFeature() {
  return { functions: {} };
}
