export const aiFeature = { routes: [] };
