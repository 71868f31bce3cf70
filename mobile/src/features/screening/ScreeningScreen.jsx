import { CANDIDATE_STAGES, LIMITS } from '@xincheng/domain';
import Headset from 'lucide-react-native/icons/headset';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DelegateSheet } from './DelegateSheet';
import { JobSummary } from './JobSummary';
import { IntakeActions, IntakeStatus } from './ResumeIntake';
import { StageBadge } from './StageBadge';
import { useIsDelegated } from './use-delegation';
import { useResumeIntake } from './use-resume-intake';
import { Button } from '../../components/Button';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { ChipFilter } from '../../components/Chip';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { QueryPage } from '../../components/QueryPage';
import { useRecord, useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';

function CandidateRow({ candidate }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { id, rank, name, score, stage, matchedKeywords } = candidate;
  const isRejected = stage === 'rejected';
  return (
    <ListRow
      leading={<ScoreArc score={score} size="small" hue={isRejected ? 'neutral' : undefined} />}
      title={`${rank}. ${name}`}
      titleTone={isRejected ? 'tertiary' : undefined}
      subtitle={matchedKeywords.join(' · ') || t('screening.job.noMatch')}
      trailing={<StageBadge candidate={candidate} />}
      onPress={() => openRoute('Candidate', { candidateId: id })}
    />
  );
}

function Ranking({ job }) {
  const { t } = useTranslation();
  const [stage, setStage] = useState('all');
  const [isDelegating, setIsDelegating] = useState(false);
  const isDelegated = useIsDelegated(job.companyId);
  const intake = useResumeIntake(job);
  const list = useRecords({
    collection: 'Candidate',
    filters: [
      ['companyId', '==', job.companyId],
      ['jobId', '==', job.id],
    ],
    orderBy: ['score', 'desc'],
    pageSize: LIMITS.candidateCount,
  });
  // Candidates with the same score share a rank.
  const candidates = list.records.map((candidate) => ({
    ...candidate,
    rank: list.records.findIndex(({ score }) => score === candidate.score) + 1,
  }));
  const shownCandidates = candidates.filter((item) => stage === 'all' || item.stage === stage);
  const delegableCandidates = candidates.filter(
    (item) => item.stage !== 'rejected' && !isDelegated(item),
  );
  const stageOptions = [
    { value: 'all', label: t('common.all') },
    ...CANDIDATE_STAGES.map((value) => ({ value, label: t(`screening.stages.${value}`) })),
  ];
  const hasCandidates = candidates.length > 0;

  return (
    <ListPage
      title={job.title}
      list={{ ...list, records: shownCandidates, hasMore: false }}
      renderRow={(candidate) => <CandidateRow candidate={candidate} />}
      empty={
        hasCandidates && {
          icon: Users,
          title: t('screening.job.emptyStageTitle'),
          message: t('screening.job.emptyStageMessage'),
        }
      }
      action={
        <DeleteRecordButton
          collection="ScreeningJob"
          recordId={job.id}
          title={t('screening.job.deleteTitle')}
          message={t('screening.job.deleteMessage')}
        />
      }
      footer={
        hasCandidates && (
          <Row gap="sm">
            <IntakeActions intake={intake} isCompact />
            <Button
              label={t('screening.delegation.title')}
              icon={Headset}
              isFlexible
              isDisabled={delegableCandidates.length === 0}
              onPress={() => setIsDelegating(true)}
            />
          </Row>
        )
      }
    >
      <JobSummary job={job} candidates={candidates} />
      {!hasCandidates && !list.isLoading && <IntakeActions intake={intake} />}
      <IntakeStatus intake={intake} candidates={candidates} />
      {hasCandidates && <ChipFilter options={stageOptions} value={stage} onChange={setStage} />}
      <DelegateSheet
        isOpen={isDelegating}
        jobId={job.id}
        candidates={delegableCandidates}
        onClose={() => setIsDelegating(false)}
      />
    </ListPage>
  );
}

export function ScreeningScreen({ route: { params } }) {
  const query = useRecord('ScreeningJob', params.jobId, { withEncryptedFields: true });
  return query.record ? <Ranking job={query.record} /> : <QueryPage query={query} />;
}
