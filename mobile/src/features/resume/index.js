export const resumeFeature = { routes: [] };
