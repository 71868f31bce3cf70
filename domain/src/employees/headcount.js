import { isCurrentEmployee } from './life-cycle.js';

/**
 * Returns a Company's `headcount` and `departments` (`[{ name, headcount }]`, largest first) once
 * the employees `removed` are replaced by `added`. An edit removes and adds the same employee.
 */
export function recountCompanyEmployees(company, { removed = [], added = [] }) {
  let { headcount } = company;
  const countsByName = new Map(company.departments.map((entry) => [entry.name, entry.headcount]));

  function countEmployees(employees, change) {
    for (const { department } of employees.filter(isCurrentEmployee)) {
      headcount += change;
      if (department) countsByName.set(department, (countsByName.get(department) ?? 0) + change);
    }
  }
  countEmployees(removed, -1);
  countEmployees(added, 1);

  const departments = [...countsByName]
    .map(([name, count]) => ({ name, headcount: count }))
    .filter((entry) => entry.headcount > 0)
    .sort((first, second) => second.headcount - first.headcount);
  return { headcount, departments };
}
