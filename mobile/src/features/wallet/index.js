export const walletFeature = { routes: [] };
