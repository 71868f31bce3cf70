export const employeesFeature = { routes: [] };
