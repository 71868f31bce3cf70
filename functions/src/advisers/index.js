export function createAdvisersFeature() {
  return { functions: {} };
}
