export function createDocumentsFeature() {
  return { functions: {} };
}
