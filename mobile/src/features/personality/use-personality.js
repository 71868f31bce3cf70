import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useAnswerDraft } from '../exams';

const TESTS_QUERY = { collection: 'PersonalityTest', orderBy: ['order', 'asc'], isMirrored: true };

export function usePersonalityTests() {
  return useRecords(TESTS_QUERY);
}

export function useTestResults() {
  const { userId } = useSession();
  return useRecords({
    collection: 'TestResult',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });
}

export function useTestDraft({ id, revision, questions }) {
  return useAnswerDraft({ name: `personality-${id}`, revision, questionCount: questions.length });
}

/** Returns the letters of a type with several dimensions, such as ENFP. Any other type has none. */
export function findTypeCode(test, type) {
  return test.dimensions.length > 1 ? type : null;
}
