export const legalFeature = { routes: [] };
