export function createPartnersFeature() {
  return { functions: {} };
}
