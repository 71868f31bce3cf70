import { AppError } from '@xincheng/domain';

import { useSession } from '../../data/SessionProvider';
import { useRecord, useRecords } from '../../data/use-records';
import { useEntitlements, usePapers } from '../purchases';
import { useAnswerDraft } from './use-answer-draft';

const CERTIFICATES_QUERY = {
  collection: 'Certificate',
  orderBy: ['order', 'asc'],
  isMirrored: true,
};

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

export function useCertificates() {
  return useRecords(CERTIFICATES_QUERY);
}

/** Returns the query of a paper with its `certificate` and whether it `isUnlocked`. */
export function usePaper(paperId) {
  const paperQuery = selectRecord(usePapers(), paperId);
  const certificates = useCertificates();
  const entitlements = useEntitlements();
  const paper = paperQuery.record;
  return {
    ...combineQueries(paperQuery, certificates, entitlements),
    paper,
    certificate: certificates.records.find(({ id }) => id === paper?.cert),
    isUnlocked: Boolean(paper) && entitlements.canOpenPaper(paper),
  };
}

/** The questions stay on the device, so that an attempt can go on without a connection. */
export function usePaperQuestions(paperId) {
  return useRecord('ExamQuestions', paperId, { isMirrored: true });
}

export function usePaperDraft({ id, revision }, questionCount) {
  return useAnswerDraft({ name: `exam-${id}`, revision, questionCount });
}

/** Returns the user's attempts, newest first: all of them, or those of `paperId`. */
export function useAttempts(paperId) {
  const { userId } = useSession();
  const paperFilters = paperId ? [['paperId', '==', paperId]] : [];
  return useRecords({
    collection: 'Attempt',
    filters: [['ownerId', '==', userId], ...paperFilters],
    orderBy: ['createdAt', 'desc'],
    isMirrored: !paperId,
  });
}

export function getOptionLetter(optionIndex) {
  return 'ABCD'[optionIndex];
}
