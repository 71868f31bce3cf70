import { randomUUID } from 'expo-crypto';

import { useStoredValue } from '../../data/use-stored-value';

/**
 * The unfinished answers to a list of questions, stored on the device under `name`. Answers to
 * another `revision` are ignored. `id` is set by the first change and identifies the submission.
 */
export function useAnswerDraft({ name, revision, questionCount }) {
  const { value, isLoading, saveValue } = useStoredValue(name);
  const emptyDraft = { revision, questionIndex: 0, answers: Array(questionCount).fill(null) };
  const toDraft = (storedValue) => (storedValue?.revision === revision ? storedValue : emptyDraft);
  const draft = toDraft(value);

  /** Patches the latest value, since two quick taps can both precede the next render. */
  function updateDraft(getPatch) {
    return saveValue((storedValue) => {
      const latestDraft = toDraft(storedValue);
      return { id: randomUUID(), ...latestDraft, ...getPatch(latestDraft) };
    });
  }

  function chooseOption(optionIndex) {
    const replaceAnswer = (answer, index) => (index === draft.questionIndex ? optionIndex : answer);
    return updateDraft(({ answers }) => ({ answers: answers.map(replaceAnswer) }));
  }

  return {
    ...draft,
    isLoading,
    questionCount,
    answeredCount: draft.answers.filter((answer) => answer !== null).length,
    isLastQuestion: draft.questionIndex === questionCount - 1,
    chooseOption,
    showQuestion: (questionIndex) => updateDraft(() => ({ questionIndex })),
    clearDraft: () => saveValue(null),
  };
}
