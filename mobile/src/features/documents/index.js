export const documentsFeature = { routes: [] };
