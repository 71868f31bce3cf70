export function createExamsFeature() {
  return { functions: {} };
}
