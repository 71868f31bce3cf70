import { useSession } from '../../data/SessionProvider';
import { useRecord, useRecords } from '../../data/use-records';
import { useEntitlements, usePapers } from '../purchases';
import { useAnswerDraft } from './use-answer-draft';
import { combineQueries, selectRecord } from '../../data/query-state';

const CERTIFICATES_QUERY = {
  collection: 'Certificate',
  orderBy: ['order', 'asc'],
  isMirrored: true,
};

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
