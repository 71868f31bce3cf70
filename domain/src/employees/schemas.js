import * as v from 'valibot';

import { EMPLOYEE_STATUSES, getEarliestLifeEventDate, LIFE_EVENT_KINDS } from './life-cycle.js';
import { LIMITS } from '../core/limits.js';
import {
  createChoiceSchema,
  createOptionalTextSchema,
  createTextSchema,
  daySchema,
} from '../core/schemas.js';

const EMPLOYEE_NUMBER_LENGTH = 30;

/** The last four characters of a resident identity number, whose check character may be X. */
export const employeeIdLast4Schema = v.pipe(
  v.string('validation.required'),
  v.transform((text) => text.normalize('NFKC').trim().toUpperCase()),
  v.nonEmpty('validation.required'),
  v.regex(/^\d{3}[\dX]$/, 'validation.employeeIdLast4'),
);

const departmentSchema = createOptionalTextSchema(LIMITS.nameLength);

/** The Employee fields that an admin enters. */
export const employeeSchema = v.pipe(
  v.strictObject({
    name: createTextSchema(LIMITS.nameLength),
    idLast4: employeeIdLast4Schema,
    hireDate: daySchema,
    department: v.optional(departmentSchema, ''),
    employeeNumber: v.optional(createOptionalTextSchema(EMPLOYEE_NUMBER_LENGTH), ''),
    probationEndDate: v.nullish(daySchema, null),
    // A new record's status, which otherwise follows from its dates. Later only events change it.
    status: v.optional(createChoiceSchema(EMPLOYEE_STATUSES)),
  }),
  v.forward(
    v.partialCheck(
      [['hireDate'], ['probationEndDate']],
      ({ hireDate, probationEndDate }) => !probationEndDate || probationEndDate >= hireDate,
      'validation.employeeProbationBeforeHire',
    ),
    ['probationEndDate'],
  ),
);

export const EDITABLE_EMPLOYEE_FIELDS = Object.keys(employeeSchema.entries).filter(
  (name) => name !== 'status',
);

/** The next event of `employee`. It changes the status at once, so it cannot be in the future. */
export function createLifeEventSchema(employee, today) {
  const earliestDate = getEarliestLifeEventDate(employee);
  return v.strictObject({
    kind: createChoiceSchema(LIFE_EVENT_KINDS),
    date: v.pipe(
      daySchema,
      v.maxValue(today, 'validation.lifeEventInFuture'),
      v.check(
        (date) => earliestDate === null || date >= earliestDate,
        `validation.lifeEventTooEarly?limit=${earliestDate}`,
      ),
    ),
    department: v.optional(departmentSchema, employee.department),
    note: v.optional(createOptionalTextSchema(LIMITS.noteLength), ''),
  });
}
