export const subsidiesFeature = { routes: [] };
