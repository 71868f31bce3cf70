import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { getScoreHue } from '../../components/charts/ScoreArc';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { createStyleHook, RADII, SPACING } from '../../theme';
import { AiLabel, AiStatusNotice } from '../ai';
import { ScoreCard, ScorePart } from '../resume';

function Suggestion({ text }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.suggestion}>
      <Row gap="xs">
        <Icon icon={Lightbulb} tone="accent" size={16} />
        <AppText variant="label" tone="accent">
          {t('interview.report.suggestion')}
        </AppText>
      </Row>
      <AppText variant="small" selectable>
        {text}
      </AppText>
    </Column>
  );
}

function QuestionCard({ number, turn, assessment: { name, score, suggestedAnswer } }) {
  const { t } = useTranslation();
  const competency = t(`interview.competencies.${name}`);
  return (
    <SurfaceCard
      title={t('interview.questionLabel', { number, competency })}
      accessory={<StatusBadge label={t('common.score', { score })} hue={getScoreHue(score)} />}
    >
      <AppText variant="label">{turn.q}</AppText>
      <AppText variant="small" tone="secondary" selectable>
        {t('interview.report.answer', { answer: turn.a })}
      </AppText>
      <Suggestion text={suggestedAnswer} />
    </SurfaceCard>
  );
}

export function InterviewReport({ session, action, onRestart }) {
  const { t } = useTranslation();
  const { role, score, competencies, strategy, qa } = session;
  return (
    <Page
      title={t('interview.report.title')}
      action={action}
      footer={<Button label={t('interview.report.restart')} onPress={onRestart} />}
    >
      <AiStatusNotice isTrimmed={session.isTrimmed} />
      <ScoreCard score={score} title={role} caption={t('interview.report.caption')} />
      <SurfaceCard title={t('interview.report.strategy')} accessory={<AiLabel />}>
        <AppText variant="small" tone="secondary" selectable>
          {strategy}
        </AppText>
      </SurfaceCard>
      <SurfaceCard title={t('interview.report.competencies')} accessory={<AiLabel />}>
        {competencies.map((assessment) => (
          <ScorePart
            key={assessment.name}
            label={t(`interview.competencies.${assessment.name}`)}
            points={assessment.score}
            maxPoints={100}
            note={assessment.comment}
          />
        ))}
      </SurfaceCard>
      <SectionHeading title={t('interview.report.review')} accessory={<AiLabel />} />
      {competencies.map((assessment, index) => (
        <QuestionCard
          key={assessment.name}
          number={index + 1}
          turn={qa[index]}
          assessment={assessment}
        />
      ))}
      <Footnote>{t('interview.report.footnote')}</Footnote>
    </Page>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  suggestion: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: tints.accent },
}));
