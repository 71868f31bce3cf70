import { employees } from './collections.js';
import { listRecords } from '../platform/documents.js';

const ROSTER_FIELDS = [
  'companyId',
  'name',
  'department',
  'employeeNumber',
  'status',
  'isArchived',
  'walletUserId',
];

/** Returns the company's employees, including those who left, by department and name. */
export async function listRoster(companyId) {
  const query = employees.where('companyId', '==', companyId).select(...ROSTER_FIELDS);
  return (await listRecords(query)).sort(compareByDepartmentAndName);
}

const chineseCollator = new Intl.Collator('zh');

export function compareByDepartmentAndName(first, second) {
  return (
    chineseCollator.compare(first.department ?? '', second.department ?? '') ||
    chineseCollator.compare(first.name, second.name)
  );
}

/** Returns the fields that identify an employee in a list or an export. */
export function describeEmployee({ id, name, department, employeeNumber }) {
  return {
    employeeId: id,
    name,
    department: department ?? '',
    employeeNumber: employeeNumber ?? '',
  };
}
