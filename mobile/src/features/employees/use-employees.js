import { useQueryClient } from '@tanstack/react-query';
import {
  CURRENT_EMPLOYEE_STATUSES,
  EMPLOYEE_STATUSES,
  toEmployeeSearchKey,
} from '@xincheng/domain';

import { useDebouncedValue } from '../../components/fields/SearchField';
import { useIsOnline } from '../../data/connection';
import { matchesFilters, overlayEdits } from '../../data/overlay-edits';
import { useSession } from '../../data/SessionProvider';
import { useQueuedEdits } from '../../data/use-edits';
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

/** Only a list without a search or a department is mirrored, which bounds the mirror's size. */
function createListQuery(criteria) {
  return {
    collection: 'Employee',
    filters: createFilters(criteria),
    orderBy: ['sortKey', 'asc'],
    pageSize: PAGE_SIZE,
    isMirrored: !criteria.searchKey && !criteria.department,
  };
}

/** Returns the newest cached `record` of the employee with the `recordQuery` that holds it, if any. */
function findCachedEmployee(queryClient, userId, employeeId) {
  const [newestEntry] = queryClient
    .getQueriesData({ queryKey: [userId, 'records', { collection: 'Employee' }] })
    .map(([queryKey, data]) => ({
      recordQuery: queryKey.at(-1),
      record: data?.records?.find(({ id }) => id === employeeId),
    }))
    .filter(({ record }) => record)
    .sort((first, second) =>
      (second.record.updatedAt ?? '').localeCompare(first.record.updatedAt ?? ''),
    );
  return newestEntry;
}

/** Returns the employees who have queued edits, as they will be once those are applied. */
function useEditedEmployees() {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const edits = useQueuedEdits().filter((edit) => edit.collection === 'Employee');
  return [...new Set(edits.map((edit) => edit.recordId))].flatMap((id) => {
    const record = findCachedEmployee(queryClient, userId, id)?.record;
    return overlayEdits(record ? [record] : [], edits, { collection: 'Employee', id });
  });
}

/**
 * Reads `recordQuery` and applies `filters` on the device, because a queued edit can move an
 * employee into or out of a list.
 */
function useMatchingEmployees(recordQuery, filters) {
  const list = useRecords(recordQuery);
  const unlistedEmployees = useEditedEmployees().filter(
    (employee) => !list.records.some(({ id }) => id === employee.id),
  );
  const records = [...unlistedEmployees, ...list.records].filter((employee) =>
    matchesFilters(employee, filters),
  );
  if (records.length === 0) return { ...list, records };
  return { ...list, records, isLoading: false, error: null };
}

/**
 * Lists a company's employees by pinyin initial, as `useRecords` does. `searchText` is the start of a
 * name, of its pinyin initials or of an employee number, and is debounced here. `view` is one of
 * EMPLOYEE_VIEWS; the default, `current`, holds those who may receive a grant. Offline, it filters
 * the view's mirrored list.
 */
export function useEmployeeSearch({ companyId, searchText = '', view = 'current', department }) {
  const isOnline = useIsOnline();
  const searchKey = toEmployeeSearchKey(useDebouncedValue(searchText));
  const criteria = { companyId, view, department, searchKey };
  const recordQuery = createListQuery(isOnline ? criteria : { companyId, view });
  return useMatchingEmployees(recordQuery, createFilters(criteria));
}

/**
 * Reads one employee as `useRecord` does. Until the server answers, and so also offline, the record
 * comes from a list and has no `idLast4`.
 */
export function useEmployee(employeeId) {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const query = useRecord('Employee', employeeId, { withEncryptedFields: true });
  // An empty result is no answer: a delete empties the cached one even if the server only archived
  // the employee. A deleted employee is answered with `forbidden`.
  const isUnanswered = query.error
    ? ['offline', 'unreachable'].includes(query.error.code)
    : !query.record;
  const cachedEntry = isUnanswered ? findCachedEmployee(queryClient, userId, employeeId) : null;
  const list = useRecords(cachedEntry?.recordQuery ?? null);
  const listedRecord = list.records.find(({ id }) => id === employeeId);
  return listedRecord ? { ...query, record: listedRecord, isLoading: false, error: null } : query;
}

/** Lists the employees whose probation has an end date, the earliest first. */
export function useProbationEmployees(companyId) {
  const filters = [
    ['companyId', '==', companyId],
    ['isArchived', '==', false],
    ['status', '==', 'probation'],
    ['probationEndDate', '>', ''],
  ];
  const orderBy = ['probationEndDate', 'asc'];
  return useMatchingEmployees(
    { collection: 'Employee', filters, orderBy, isMirrored: true },
    filters,
  );
}
