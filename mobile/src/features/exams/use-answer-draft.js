import { randomUUID } from 'expo-crypto';

import { useStoredValue } from '../../data/use-stored-value';

/**
 * The unfinished answers to a list of questions, stored on the device under `name`. Answers to
 * another `revision` are ignored. `id` is set by the first change and identifies the submission.
 */
export function useAnswerDraft({ name, revision, questionCount }) {
  const { value, isLoading, saveValue } = useStoredValue(name);
  const draft =
    value?.revision === revision
      ? value
      : { revision, questionIndex: 0, answers: Array(questionCount).fill(null) };
  const { answers, questionIndex } = draft;
  const updateDraft = (patch) => saveValue({ id: randomUUID(), ...draft, ...patch });

  function chooseOption(optionIndex) {
    const replaceAnswer = (answer, index) => (index === questionIndex ? optionIndex : answer);
    return updateDraft({ answers: answers.map(replaceAnswer) });
  }

  return {
    ...draft,
    isLoading,
    questionCount,
    answeredCount: answers.filter((answer) => answer !== null).length,
    isLastQuestion: questionIndex === questionCount - 1,
    chooseOption,
    showQuestion: (index) => updateDraft({ questionIndex: index }),
    clearDraft: () => saveValue(null),
  };
}
