import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerSheet } from './AnswerSheet';
import { QuestionButtons, QuestionStep } from './QuestionStep';
import { getOptionLetter, usePaperDraft, usePaperQuestions } from './use-exams';
import { IconButton } from '../../components/Button';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { useCallableMutation } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';

function AttemptForm({ paper, onSubmitted }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const draft = usePaperDraft(paper, paper.questions.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const submission = useCallableMutation('submitAttempt', {
    onSuccess: (result, { attemptId }) => {
      onSubmitted(attemptId);
      draft.clearDraft();
    },
  });
  const { text, options } = paper.questions[draft.questionIndex];

  function openSheet() {
    submission.reset();
    setIsSheetOpen(true);
  }

  function submitAttempt() {
    const { id: attemptId, revision, answers } = draft;
    submission.mutate({ attemptId, paperId: paper.id, revision, answers });
  }

  if (draft.isLoading) return <QueryPage query={draft} />;
  const finishAction = { label: t('exams.attempt.finish'), onPress: openSheet };
  return (
    <>
      {/* The key starts each question scrolled to the top. */}
      <Page
        key={draft.questionIndex}
        action={<IconButton icon={LayoutGrid} label={t('exams.sheet.title')} onPress={openSheet} />}
        footer={<QuestionButtons draft={draft} finishAction={finishAction} />}
      >
        <QuestionStep
          draft={draft}
          text={localizeText(text)}
          optionLabels={options.map(
            (option, index) => `${getOptionLetter(index)}.  ${localizeText(option)}`,
          )}
        />
        <Footnote>{t('exams.attempt.savedHint')}</Footnote>
      </Page>
      <AnswerSheet
        isOpen={isSheetOpen}
        draft={draft}
        submission={submission}
        onSubmit={submitAttempt}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function AttemptScreen({ navigation, route }) {
  const query = usePaperQuestions(route.params.paperId);
  if (!query.record) return <QueryPage query={query} />;
  const showResult = (attemptId) => navigation.replace('ExamResult', { attemptId });
  return <AttemptForm paper={query.record} onSubmitted={showResult} />;
}
