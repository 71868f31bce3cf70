import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MeterBar } from '../../components/charts/Bars';
import { ChoiceList } from '../../components/fields/ChoiceList';
import { Column, Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useAnnouncement } from '../../components/use-announcement';
import { SPACING } from '../../theme';

/** The current question of `draft`, a result of `useAnswerDraft`, below its progress. */
export function QuestionStep({ draft, text, optionLabels, onChoose = draft.chooseOption }) {
  const { t } = useTranslation();
  const { answers, questionIndex, questionCount, answeredCount } = draft;
  const position = t('exams.question.position', {
    number: questionIndex + 1,
    total: questionCount,
  });
  useAnnouncement(`${position}, ${text}`);
  return (
    <>
      <Column gap="sm" accessible>
        <Row justify="space-between">
          <AppText variant="label" tone="accent">
            {position}
          </AppText>
          <AppText variant="caption" tone="tertiary">
            {t('exams.question.answered', { count: answeredCount })}
          </AppText>
        </Row>
        <MeterBar fraction={answeredCount / questionCount} />
      </Column>
      <SurfaceCard>
        <AppText role="heading" variant="heading" style={styles.question}>
          {text}
        </AppText>
        <ChoiceList
          options={optionLabels.map((label, value) => ({ label, value }))}
          value={answers[questionIndex]}
          onChange={onChoose}
        />
      </SurfaceCard>
    </>
  );
}

/** Previous and Next. On the last question, `finishAction` (a Button's props) replaces Next. */
export function QuestionButtons({ draft, finishAction, isAnswerRequired = false }) {
  const { t } = useTranslation();
  const { answers, questionIndex, isLastQuestion, showQuestion } = draft;
  const nextAction = {
    label: t('exams.question.next'),
    onPress: () => showQuestion(questionIndex + 1),
  };
  return (
    <Row align="stretch">
      <Button
        label={t('exams.question.previous')}
        variant="neutral"
        isFlexible
        isDisabled={questionIndex === 0}
        onPress={() => showQuestion(questionIndex - 1)}
      />
      <Button
        isFlexible
        isDisabled={isAnswerRequired && answers[questionIndex] === null}
        {...(isLastQuestion ? finishAction : nextAction)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  question: { fontWeight: '600', lineHeight: 28, paddingVertical: SPACING.xs },
});
