export function createSubsidiesFeature() {
  return { functions: {} };
}
