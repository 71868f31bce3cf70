export function createOrdersFeature() {
  return { functions: {} };
}
