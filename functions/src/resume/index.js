export function createResumeFeature() {
  return { functions: {} };
}
