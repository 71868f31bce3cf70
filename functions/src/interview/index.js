export function createInterviewFeature() {
  return { functions: {} };
}
