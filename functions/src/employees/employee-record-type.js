import {
  AppError,
  applyLifeEvent,
  assertParameter,
  createLifeEventSchema,
  EDITABLE_EMPLOYEE_FIELDS,
  employeeSchema,
  idSchema,
  isArchivedOnDelete,
} from '@xincheng/domain';
import { Filter } from 'firebase-admin/firestore';

import { findConflict } from './conflicts.js';
import {
  createEmployeeDocument,
  listEmployeeIdentities,
  toEmployeeFields,
  writeHeadcount,
} from './employee-documents.js';
import { assertAccess, canReadCompanyRecord, requireCompanyAdmin } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import {
  assertRecordExists,
  findRecord,
  getTimestamp,
  getToday,
  listRecords,
  stampDocument,
} from '../platform/documents.js';
import { db } from '../platform/firebase.js';

async function assertNoConflict({ cipher, transaction, reference, company }, person) {
  const { name, employeeNumber } = person;
  const filter = Filter.or(
    Filter.where('name', '==', name),
    ...(employeeNumber ? [Filter.where('employeeNumber', '==', employeeNumber)] : []),
  );
  const employees = await listEmployeeIdentities({
    cipher,
    transaction,
    companyId: company.id,
    filter,
  });
  const otherEmployees = employees.filter((employee) => employee.id !== reference.id);
  const conflict = findConflict(person, otherEmployees);
  if (conflict === 'duplicate') {
    throw new AppError('employee_duplicate', 'Another employee has this name and idLast4', {
      name,
    });
  }
  if (conflict === 'number_taken') {
    throw new AppError('employee_number_taken', 'Another employee has this employeeNumber', {
      employeeNumber,
    });
  }
}

function writeChanges({ transaction, reference, company, employee }, changes) {
  transaction.update(reference, { ...changes, updatedAt: getTimestamp() });
  writeHeadcount(transaction, company, {
    removed: [employee],
    added: [{ ...employee, ...changes }],
  });
}

async function createEmployee(context) {
  const { cipher, transaction, reference, company, edit } = context;
  const { companyId, ...patch } = edit.patch;
  const fields = parseInput(employeeSchema, patch);
  await assertNoConflict(context, fields);
  const document = createEmployeeDocument({ cipher, reference, companyId, fields });
  transaction.create(reference, document);
  writeHeadcount(transaction, company, { added: [document] });
}

async function updateDetails(context) {
  const { cipher, reference, employee, edit } = context;
  for (const name of Object.keys(edit.patch)) {
    assertParameter(EDITABLE_EMPLOYEE_FIELDS.includes(name), 'patch key', name, 'editable');
  }
  const storedEmployee = cipher.decryptRecord(reference.path, employee);
  const storedFields = EDITABLE_EMPLOYEE_FIELDS.map((name) => [name, storedEmployee[name]]);
  const fields = parseInput(employeeSchema, { ...Object.fromEntries(storedFields), ...edit.patch });
  const { lastEventDate } = employee;
  if (edit.patch.hireDate && lastEventDate && fields.hireDate > lastEventDate) {
    throw new AppError('employee_hire_after_event', `hireDate is after ${lastEventDate}`);
  }
  await assertNoConflict(context, fields);
  writeChanges(context, toEmployeeFields({ cipher, reference, fields }));
}

function recordLifeEvent(context) {
  const { transaction, employee, edit } = context;
  const event = parseInput(createLifeEventSchema(employee, getToday()), edit.patch.lifeEvent);
  const changes = applyLifeEvent(employee, event);
  writeChanges(context, changes);
  // The app matches this id with the queued edit, to show the event once.
  transaction.create(
    db.doc(`LifeEvent/${edit.operationId}`),
    stampDocument({
      ...event,
      companyId: employee.companyId,
      employeeId: employee.id,
      isFirstStart: 'hireDate' in changes,
      previousDepartment: employee.department,
    }),
  );
}

async function deleteEmployee(context) {
  const { transaction, reference, company, employee } = context;
  if (isArchivedOnDelete(employee)) {
    writeChanges(context, { isArchived: true });
    return;
  }
  const eventsQuery = db.collection('LifeEvent').where('employeeId', '==', employee.id);
  for (const event of await listRecords(eventsQuery, transaction)) {
    transaction.delete(db.doc(`LifeEvent/${event.id}`));
  }
  transaction.delete(reference);
  writeHeadcount(transaction, company, { removed: [employee] });
}

function selectEditHandler({ action, patch }) {
  if (action === 'create') return createEmployee;
  if (action === 'delete') return deleteEmployee;
  if (patch.lifeEvent) return recordLifeEvent;
  if (patch.isArchived === false) return (context) => writeChanges(context, { isArchived: false });
  return updateDetails;
}

/**
 * Serves the queued edits of an Employee. A create's patch is `companyId` and `employeeSchema`. An
 * update's is some of those fields, `{ lifeEvent }` or `{ isArchived: false }`. An event is an edit
 * of its employee so that the queue keeps it in order with the record's other edits.
 */
export function defineEmployeeRecordType({ cipher }) {
  async function applyEdit({ transaction, userId, reference, edit }) {
    const employee = await findRecord(reference, transaction);
    if (!employee && edit.action === 'delete') return;
    if (edit.action === 'create') {
      assertAccess(!employee, userId, `a second create of ${reference.path}`);
    } else {
      assertRecordExists(employee, reference);
    }
    const companyId = employee?.companyId ?? parseInput(idSchema, edit.patch.companyId);
    const company = await requireCompanyAdmin(userId, companyId, transaction);
    await selectEditHandler(edit)({ cipher, transaction, reference, company, employee, edit });
  }

  return { collection: 'Employee', applyEdit, canRead: canReadCompanyRecord };
}
