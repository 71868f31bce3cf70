export const benefitsFeature = { routes: [] };
