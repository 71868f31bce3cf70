export const staffFeature = { routes: [] };
