import { EXAM_PASS_SCORE } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { ScoreArc } from '../../components/charts/ScoreArc';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

export function AttemptScore({ score, size }) {
  const { t } = useTranslation();
  const isPassed = score >= EXAM_PASS_SCORE;
  return (
    <ScoreArc
      score={score}
      size={size}
      hue={isPassed ? 'success' : 'warning'}
      caption={isPassed ? t('exams.result.passed') : t('exams.result.failed')}
    />
  );
}

/** An attempt under its paper's title, or under its time when `hasTitle` is false. */
export function AttemptRow({ attempt, hasTitle = true }) {
  const { t } = useTranslation();
  const { formatTimestamp, localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const { id, title, score, correctCount, questionCount, createdAt } = attempt;
  const time = formatTimestamp(createdAt);
  const summary = t('exams.result.correctCount', { correctCount, questionCount });
  return (
    <ListRow
      leading={<AttemptScore score={score} size="small" />}
      title={hasTitle ? localizeText(title) : time}
      subtitle={hasTitle ? `${time} · ${summary}` : summary}
      onPress={() => openRoute('ExamResult', { attemptId: id })}
    />
  );
}
