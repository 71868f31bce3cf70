/** Two people may share a name and identity digits, if their employee numbers tell them apart. */
function isSamePerson(first, second) {
  const hasOtherNumber =
    first.employeeNumber && second.employeeNumber && first.employeeNumber !== second.employeeNumber;
  return first.name === second.name && first.idLast4 === second.idLast4 && !hasOtherNumber;
}

/** Returns `duplicate`, `number_taken`, or null when `person` can be stored beside `employees`. */
export function findConflict(person, employees) {
  if (employees.some((employee) => isSamePerson(person, employee))) return 'duplicate';
  const isNumberTaken =
    person.employeeNumber !== '' &&
    employees.some((employee) => employee.employeeNumber === person.employeeNumber);
  return isNumberTaken ? 'number_taken' : null;
}
