export function createPurchasesFeature() {
  return { functions: {} };
}
