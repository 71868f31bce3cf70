export function createPersonalityFeature() {
  return { functions: {} };
}
