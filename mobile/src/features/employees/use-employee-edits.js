import {
  applyLifeEvent,
  createEmployeeSearchKeys,
  getInitialEmployeeStatus,
} from '@xincheng/domain';

import { getToday } from '../../data/clock';
import { useEditMutation } from '../../data/use-edits';

/**
 * Returns the edits of an Employee, which queue offline, with `isPending` and `error` of storing
 * them. Each edit's `localFields` are what the server will derive, so that lists show it at once.
 */
export function useEmployeeEdits({ onSuccess }) {
  const { mutate, isPending, error } = useEditMutation({ onSuccess });
  const queueEdit = (action, recordId, edit) =>
    mutate({ collection: 'Employee', action, recordId, ...edit });

  function addEmployee(companyId, fields) {
    const patch = { ...fields, companyId, status: getInitialEmployeeStatus(fields, getToday()) };
    const searchKeys = createEmployeeSearchKeys(fields);
    const localFields = { searchKeys, isArchived: false, walletUserId: null };
    queueEdit('create', undefined, { patch, localFields, isMergeable: true });
  }

  function updateEmployee(employee, changes) {
    const isRenamed = 'name' in changes || 'employeeNumber' in changes;
    const searchKeys = createEmployeeSearchKeys({ ...employee, ...changes });
    const localFields = isRenamed ? { searchKeys } : {};
    queueEdit('update', employee.id, { patch: changes, localFields, isMergeable: true });
  }

  return {
    isPending,
    error,
    addEmployee,
    updateEmployee,
    recordLifeEvent: (employee, lifeEvent) =>
      queueEdit('update', employee.id, {
        patch: { lifeEvent },
        localFields: applyLifeEvent(employee, lifeEvent),
      }),
    deleteEmployee: (employee) => queueEdit('delete', employee.id),
    restoreEmployee: (employee) =>
      queueEdit('update', employee.id, { patch: { isArchived: false } }),
  };
}
