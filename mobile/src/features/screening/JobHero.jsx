import { LIMITS } from '@xincheng/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { RowGroup } from '../../components/SurfaceCard';
import { KeywordBadges } from '../resume';

const STRONG_SCORE = 70;
const HUES_BY_PRIORITY = { required: 'accent', duty: 'info', preferred: 'teal' };

function RequirementsSheet({ job, ...sheetProps }) {
  const { t } = useTranslation();
  const { requirements, ignoredRequirements, jd } = job;
  return (
    <Sheet title={t('screening.job.requirements')} {...sheetProps}>
      {Object.entries(HUES_BY_PRIORITY).map(([priority, hue]) => (
        <KeywordBadges
          key={priority}
          title={t(`resume.priorities.${priority}`)}
          keywords={requirements.keywords.filter((keyword) => keyword.priority === priority)}
          hue={hue}
        />
      ))}
      <KeywordBadges
        title={t('screening.job.ignored')}
        keywords={ignoredRequirements.map((label) => ({ label }))}
        hue="neutral"
      />
      <Notice hue="teal" icon={Scale} message={t('screening.fairness')} />
      <AppText variant="small" tone="secondary" selectable>
        {jd}
      </AppText>
    </Sheet>
  );
}

/** A screening's figures, and the requirements that its candidates are scored on. */
export function JobHero({ job, candidates }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const scores = candidates.map(({ score }) => score);
  const ignoredCount = job.ignoredRequirements.length;
  const stats = [
    { label: t('screening.job.resumes'), value: `${scores.length} / ${LIMITS.candidateCount}` },
    {
      label: t('screening.job.strong', { score: STRONG_SCORE }),
      value: scores.filter((score) => score >= STRONG_SCORE).length,
    },
    { label: t('screening.job.best'), value: scores[0] ?? '–' },
  ];
  return (
    <>
      <HeroCard label={t('screening.job.label')} stats={stats}>
        <AppText variant="title" tone="onHero">
          {job.title}
        </AppText>
      </HeroCard>
      <RowGroup>
        <ListRow
          icon={ListChecks}
          hue="teal"
          title={t('screening.job.keywordCount', { count: job.requirements.keywords.length })}
          subtitle={
            ignoredCount > 0
              ? t('screening.job.ignoredCount', { count: ignoredCount })
              : t('screening.fairness')
          }
          subtitleLineCount={3}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <RequirementsSheet job={job} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
