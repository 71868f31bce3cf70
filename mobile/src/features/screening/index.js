export const screeningFeature = { routes: [] };
