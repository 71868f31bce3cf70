export function createAiFeature() {
  return { functions: {} };
}
