import { AppError } from '@xincheng/domain';

/** Returns the state of several reads as one query for QueryView. */
export function combineQueries(...queries) {
  return {
    isLoading: queries.some((query) => query.isLoading),
    error: queries.find((query) => query.error)?.error ?? null,
    refetch: () => queries.forEach((query) => query.refetch?.()),
  };
}

/** Returns the state of `list` narrowed to `record`. An id that the loaded list lacks is an error. */
export function selectRecord(list, id) {
  const record = list.records.find((candidate) => candidate.id === id);
  const isMissing = !record && !list.isLoading;
  const error = isMissing ? (list.error ?? new AppError('not_found', `No record ${id}`)) : null;
  return { record, isLoading: list.isLoading, error, refetch: list.refetch };
}
