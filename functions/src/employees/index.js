export function createEmployeesFeature() {
  return { functions: {} };
}
