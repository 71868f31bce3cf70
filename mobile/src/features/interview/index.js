export const interviewFeature = { routes: [] };
