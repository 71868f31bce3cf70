export function createWalletFeature() {
  return { functions: {} };
}
