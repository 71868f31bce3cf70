import { scorePersonalityTest } from '@xincheng/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersonalityTests, useTestDraft } from './use-personality';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { selectRecord } from '../../data/query-state';
import { useEditMutation } from '../../data/use-edits';
import { useFormat } from '../../i18n/use-format';
import { QuestionButtons, QuestionStep } from '../exams';

// Long enough to see the choice marked before the next question replaces it.
const ADVANCE_DELAY_MS = 250;

/** Returns `chooseOption(optionIndex)`, which records the answer and then moves on. */
function useChooseAndAdvance(draft) {
  const [answeredIndex, setAnsweredIndex] = useState(null);
  const advanceQuestion = useEffectEvent(() => {
    if (answeredIndex === draft.questionIndex) draft.showQuestion(answeredIndex + 1);
    setAnsweredIndex(null);
  });

  useEffect(() => {
    if (answeredIndex === null) return undefined;
    const timer = setTimeout(() => advanceQuestion(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [answeredIndex]);

  return (optionIndex) => {
    draft.chooseOption(optionIndex);
    if (!draft.isLastQuestion) setAnsweredIndex(draft.questionIndex);
  };
}

function Questionnaire({ test, onSaved }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const draft = useTestDraft(test);
  const chooseOption = useChooseAndAdvance(draft);
  const saving = useEditMutation({
    onSuccess: (resultId) => {
      onSaved(resultId);
      draft.clearDraft();
    },
  });

  function saveResult() {
    const { answers } = draft;
    saving.mutate({
      collection: 'TestResult',
      action: 'create',
      patch: { testId: test.id, answers },
      localFields: scorePersonalityTest(test, answers),
    });
  }

  if (draft.isLoading) return <QueryPage query={draft} />;
  const { text, options } = test.questions[draft.questionIndex];
  const finishAction = {
    label: t('personality.finish'),
    isLoading: saving.isPending,
    onPress: saveResult,
  };
  return (
    <Page
      key={draft.questionIndex}
      title={localizeText(test.title)}
      footer={<QuestionButtons draft={draft} finishAction={finishAction} isAnswerRequired />}
    >
      <ErrorNotice error={saving.error} />
      <QuestionStep
        draft={draft}
        text={localizeText(text)}
        optionLabels={options.map((option) => localizeText(option.text))}
        onChoose={chooseOption}
      />
      <Footnote>{t('personality.answerHint')}</Footnote>
    </Page>
  );
}

export function QuestionnaireScreen({ navigation, route }) {
  const query = selectRecord(usePersonalityTests(), route.params.testId);
  if (!query.record) return <QueryPage query={query} />;
  const showResult = (resultId) => navigation.replace('PersonalityResult', { resultId });
  return <Questionnaire test={query.record} onSaved={showResult} />;
}
