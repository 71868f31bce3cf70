import {
  CURRENT_EMPLOYEE_STATUSES,
  EMPLOYEE_STATUSES,
  toEmployeeSearchKey,
} from '@xincheng/domain';

import { useDebouncedValue } from '../../components/fields/SearchField';
import { useIsOnline } from '../../data/connection';
import { useRecord, useRecords } from '../../data/use-records';

const PAGE_SIZE = 50;

const CRITERIA_BY_VIEW = {
  current: { statuses: CURRENT_EMPLOYEE_STATUSES },
  probation: { statuses: ['probation'] },
  onboarding: { statuses: ['onboarding'] },
  notJoined: { statuses: CURRENT_EMPLOYEE_STATUSES, isNotJoined: true },
  left: { statuses: ['left'] },
  archived: { statuses: EMPLOYEE_STATUSES, isArchived: true },
};

export const EMPLOYEE_VIEWS = Object.keys(CRITERIA_BY_VIEW);

function createFilters({ companyId, view = 'current', department, searchKey = '' }) {
  const { statuses, isArchived = false, isNotJoined } = CRITERIA_BY_VIEW[view];
  return [
    ['companyId', '==', companyId],
    ['isArchived', '==', isArchived],
    ['status', 'in', statuses],
    ['searchKeys', 'array-contains', searchKey],
    ...(department ? [['department', '==', department]] : []),
    ...(isNotJoined ? [['walletUserId', '==', null]] : []),
  ];
}

/** Only the list without a search or a department is mirrored, which bounds the mirror's size. */
function createListQuery(criteria) {
  return {
    collection: 'Employee',
    filters: createFilters(criteria),
    orderBy: ['sortKey', 'asc'],
    pageSize: PAGE_SIZE,
    isMirrored: !criteria.searchKey && !criteria.department,
  };
}

function matchesFilters(employee, filters) {
  return filters.every(([field, operator, value]) => {
    if (operator === 'in') return value.includes(employee[field]);
    return operator === '==' ? employee[field] === value : employee[field].includes(value);
  });
}

/**
 * Lists a company's employees in pinyin order, as `useRecords` does. `searchText` is the start of a
 * name, of its pinyin initials or of an employee number, and is debounced here. `view` is one of
 * EMPLOYEE_VIEWS; the default, `current`, holds those who may receive a grant. Offline, it filters
 * the mirrored list of current employees.
 */
export function useEmployeeSearch({ companyId, searchText = '', view = 'current', department }) {
  const isOnline = useIsOnline();
  const searchKey = toEmployeeSearchKey(useDebouncedValue(searchText));
  const criteria = { companyId, view, department, searchKey };
  const offlineView = ['left', 'archived'].includes(view) ? view : 'current';
  const list = useRecords(createListQuery(isOnline ? criteria : { companyId, view: offlineView }));
  // A queued edit can also move an employee out of the list.
  const filters = createFilters(criteria);
  return { ...list, records: list.records.filter((record) => matchesFilters(record, filters)) };
}

/** Reads one employee as `useRecord` does. Offline it may come from a list, without `idLast4`. */
export function useEmployee(companyId, employeeId) {
  const query = useRecord('Employee', employeeId, { withEncryptedFields: true });
  const isOffline = query.error?.code === 'offline';
  const createOfflineQuery = (view) => (isOffline ? createListQuery({ companyId, view }) : null);
  const mirroredRecord = [
    ...useRecords(createOfflineQuery('current')).records,
    ...useRecords(createOfflineQuery('left')).records,
    ...useRecords(createOfflineQuery('archived')).records,
  ].find((record) => record.id === employeeId);
  return mirroredRecord ? { ...query, record: mirroredRecord, error: null } : query;
}

/** Lists the employees on probation, by its end date. Those without an end date come first. */
export function useProbationEmployees(companyId) {
  return useRecords({
    collection: 'Employee',
    filters: [
      ['companyId', '==', companyId],
      ['isArchived', '==', false],
      ['status', '==', 'probation'],
    ],
    orderBy: ['probationEndDate', 'asc'],
    isMirrored: true,
  });
}
