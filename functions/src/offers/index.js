export function createOffersFeature() {
  return { functions: {} };
}
