import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { createStyleHook, RADII } from '../../theme';

function QuestionCell({ number, isAnswered, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(isAnswered ? 'exams.sheet.answered' : 'exams.sheet.unanswered', { number })}
      haptic="selection"
      style={[styles.cell, isAnswered && styles.answeredCell]}
      onPress={onPress}
    >
      <AppText variant={isAnswered ? 'strong' : 'body'} tone={isAnswered ? 'accent' : 'tertiary'}>
        {number}
      </AppText>
    </Touchable>
  );
}

/** Every question's state, to jump to one or to hand the paper in with the mutation `submission`. */
export function AnswerSheet({ isOpen, draft, submission, onSubmit, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unansweredCount = draft.questionCount - draft.answeredCount;

  function showQuestion(index) {
    draft.showQuestion(index);
    onClose();
  }

  const footer = (
    <>
      {submission.error && <ErrorNotice error={submission.error} />}
      {!submission.error && unansweredCount > 0 && (
        <Notice hue="warning" message={t('exams.sheet.incomplete', { count: unansweredCount })} />
      )}
      <Button
        label={t('exams.sheet.submit')}
        isDisabled={draft.answeredCount === 0}
        isLoading={submission.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t('exams.sheet.title')}
      footer={footer}
      onClose={() => submission.isPending || onClose()}
    >
      <Row gap="none" isWrapping style={styles.grid}>
        {draft.answers.map((answer, index) => (
          <QuestionCell
            key={index}
            number={index + 1}
            isAnswered={answer !== null}
            onPress={() => submission.isPending || showQuestion(index)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors, tints }) => ({
  grid: { rowGap: 10, marginHorizontal: '-1.5%' },
  cell: {
    width: '16.9%',
    minHeight: 48,
    marginHorizontal: '1.5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  answeredCell: { borderWidth: 0, backgroundColor: tints.accent },
}));
