import { useQueryClient } from '@tanstack/react-query';
import {
  CURRENT_EMPLOYEE_STATUSES,
  EMPLOYEE_STATUSES,
  toEmployeeSearchKey,
} from '@xincheng/domain';

import { useDebouncedValue } from '../../components/fields/SearchField';
import { useIsOnline } from '../../data/connection';
import { useSession } from '../../data/SessionProvider';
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

const PREDICATES_BY_OPERATOR = {
  '==': (fieldValue, value) => fieldValue === value,
  '>': (fieldValue, value) => fieldValue > value,
  in: (fieldValue, values) => values.includes(fieldValue),
  'array-contains': (fieldValues, value) => fieldValues.includes(value),
};

/** Applies `filters` on the device: a queued edit can move an employee out of a list. */
function selectMatches(list, filters) {
  const records = list.records.filter((employee) =>
    filters.every(([field, operator, value]) =>
      PREDICATES_BY_OPERATOR[operator](employee[field], value),
    ),
  );
  return { ...list, records };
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
  const list = useRecords(createListQuery(isOnline ? criteria : { companyId, view }));
  return selectMatches(list, createFilters(criteria));
}

/** Returns the query of a cached list that holds the employee, or null. */
function findCachedListQuery(queryClient, userId, employeeId) {
  const cachedLists = queryClient.getQueriesData({
    queryKey: [userId, 'records', { collection: 'Employee' }],
  });
  const [queryKey] =
    cachedLists.find(([, data]) => data?.records?.some(({ id }) => id === employeeId)) ?? [];
  return queryKey?.at(-1) ?? null;
}

/**
 * Reads one employee as `useRecord` does. Until the server answers, and so also offline, the record
 * comes from a list and has no `idLast4`.
 */
export function useEmployee(employeeId) {
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const query = useRecord('Employee', employeeId, { withEncryptedFields: true });
  const isUnanswered = query.isLoading || ['offline', 'unreachable'].includes(query.error?.code);
  const list = useRecords(
    isUnanswered ? findCachedListQuery(queryClient, userId, employeeId) : null,
  );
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
  return selectMatches(
    useRecords({ collection: 'Employee', filters, orderBy, isMirrored: true }),
    filters,
  );
}
