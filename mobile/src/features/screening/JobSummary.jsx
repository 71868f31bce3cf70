import { LIMITS } from '@xincheng/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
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

/** The requirements that a screening scores on, and its figures once it has `candidates`. */
export function JobSummary({ job, candidates }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasCandidates = candidates.length > 0;
  const ignoredCount = job.ignoredRequirements.length;
  const fairnessText =
    ignoredCount > 0
      ? t('screening.job.ignoredCount', { count: ignoredCount })
      : t('screening.fairness');
  const figuresText = t('screening.job.figures', {
    candidateCount: candidates.length,
    limit: LIMITS.candidateCount,
    strongCount: candidates.filter(({ score }) => score >= STRONG_SCORE).length,
    score: STRONG_SCORE,
  });
  return (
    <>
      <RowGroup>
        <ListRow
          icon={ListChecks}
          hue="teal"
          title={t('screening.job.keywordCount', { count: job.requirements.keywords.length })}
          subtitle={hasCandidates ? figuresText : fairnessText}
          subtitleLineCount={3}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <RequirementsSheet job={job} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
