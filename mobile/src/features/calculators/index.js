export const calculatorsFeature = { routes: [] };
