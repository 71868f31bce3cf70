export const personalityFeature = { routes: [] };
