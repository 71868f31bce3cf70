export const companyFeature = { routes: [] };
