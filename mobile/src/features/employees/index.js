export { useEmployeeSearch } from './use-employees';

export const employeesFeature = { routes: [] };
