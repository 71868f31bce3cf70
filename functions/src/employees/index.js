import { defineEmployeeRecordType } from './employee-record-type.js';

export function createEmployeesFeature({ cipher }) {
  return { recordTypes: [defineEmployeeRecordType({ cipher })], functions: {} };
}
