import { EXAM_PASS_SCORE } from '@xincheng/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptScore } from './AttemptRow';
import { QuestionReview } from './QuestionReview';
import { useCertificates } from './use-exams';
import { AppText } from '../../components/AppText';
import { MeterBar } from '../../components/charts/Bars';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { QueryPage } from '../../components/QueryPage';
import { SurfaceCard } from '../../components/SurfaceCard';
import { combineQueries } from '../../data/query-state';
import { useCallableQuery } from '../../data/use-callable';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';

function AttemptScoreCard({ attempt }) {
  const { t } = useTranslation();
  const { formatTimestamp, localizeText } = useFormat();
  const { score, title, correctCount, questionCount, createdAt } = attempt;
  const summary = t('exams.result.correctCount', { correctCount, questionCount });
  return (
    <SurfaceCard>
      <AttemptScore score={score} />
      <Column gap="xxs">
        <AppText variant="strong" align="center">
          {localizeText(title)}
        </AppText>
        <AppText variant="small" tone="tertiary" align="center">
          {`${summary} · ${formatTimestamp(createdAt)}`}
        </AppText>
      </Column>
    </SurfaceCard>
  );
}

function TopicScore({ name, correctCount, questionCount }) {
  const fraction = correctCount / questionCount;
  return (
    <Column gap="xs" accessible>
      <Row>
        <Column isFlexible>
          <AppText variant="small">{name}</AppText>
        </Column>
        <AppText variant="label">{`${correctCount} / ${questionCount}`}</AppText>
      </Row>
      <MeterBar
        fraction={fraction}
        hue={100 * fraction >= EXAM_PASS_SCORE ? 'accent' : 'warning'}
      />
    </Column>
  );
}

function TopicScores({ attempt, certificate }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  return (
    <SurfaceCard title={t('exams.result.topics')}>
      {certificate.topics.map(({ id, name }) => {
        const counts = attempt.topics.find(({ topicId }) => topicId === id);
        return counts && <TopicScore key={id} name={localizeText(name)} {...counts} />;
      })}
    </SurfaceCard>
  );
}

function AttemptReview({ attempt, certificate }) {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const review = useCallableQuery('reviewAttempt', { attemptId: attempt.id });
  const records = (review.data ?? [])
    .map((question, index) => ({ ...question, id: String(index), number: index + 1 }))
    .filter(({ chosenIndex, answerIndex }) => isShowingAll || chosenIndex !== answerIndex);
  const { correctCount, questionCount } = attempt;
  return (
    <ListPage
      list={{ ...review, records }}
      getGroupKey={(question) => question.id}
      renderRow={(question) => <QuestionReview question={question} />}
      empty={{
        icon: CircleCheck,
        hue: 'success',
        title: t('exams.result.perfectTitle'),
        message: t('exams.result.perfectMessage'),
      }}
    >
      <AttemptScoreCard attempt={attempt} />
      <TopicScores attempt={attempt} certificate={certificate} />
      <SegmentedField
        label={t('exams.review.explanation')}
        options={[
          {
            value: false,
            label: t('exams.result.missed', { total: questionCount - correctCount }),
          },
          { value: true, label: t('exams.result.all', { total: questionCount }) },
        ]}
        value={isShowingAll}
        onChange={setIsShowingAll}
      />
    </ListPage>
  );
}

export function ResultScreen({ route }) {
  const attemptQuery = useRecord('Attempt', route.params.attemptId, { isMirrored: true });
  const certificates = useCertificates();
  const attempt = attemptQuery.record;
  const certificate = certificates.records.find(({ id }) => id === attempt?.cert);
  if (!certificate) return <QueryPage query={combineQueries(attemptQuery, certificates)} />;
  return <AttemptReview attempt={attempt} certificate={certificate} />;
}
