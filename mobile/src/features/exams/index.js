export const examsFeature = { routes: [] };
