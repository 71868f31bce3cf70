import { EXAM_PASS_SCORE } from '@xincheng/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { AttemptRow } from './AttemptRow';
import { LockedPaperFooter, OpenPaperFooter } from './PaperFooter';
import { useAttempts, usePaper } from './use-exams';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { ListPage } from '../../components/ListPage';
import { DetailPanel, DetailRow, ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';

function PaperHero({ paper, certificate }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const stats = [
    {
      label: t('exams.paper.questions'),
      value: t('exams.questionCount', { count: paper.topicIds.length }),
    },
    { label: t('exams.paper.format'), value: t('exams.paper.singleChoice') },
    {
      label: t('exams.paper.passMark'),
      value: t('exams.paper.points', { score: EXAM_PASS_SCORE }),
    },
  ];
  return (
    <HeroCard
      label={localizeText(certificate.name)}
      caption={localizeText(paper.summary)}
      stats={stats}
    >
      <AppText role="heading" variant="largeTitle" tone="onHero">
        {localizeText(paper.title)}
      </AppText>
    </HeroCard>
  );
}

function TopicCoverage({ paper, certificate }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const countQuestions = (topic) => paper.topicIds.filter((topicId) => topicId === topic.id).length;
  return (
    <>
      <SurfaceCard title={t('exams.paper.coverage')}>
        <DetailPanel>
          {certificate.topics.filter(countQuestions).map((topic) => (
            <DetailRow
              key={topic.id}
              label={localizeText(topic.name)}
              value={t('exams.questionCount', { count: countQuestions(topic) })}
            />
          ))}
        </DetailPanel>
      </SurfaceCard>
      <Footnote>{t('exams.paper.notice')}</Footnote>
    </>
  );
}

function LockedPaper({ paper, certificate }) {
  const { t } = useTranslation();
  return (
    <Page needsConnection footer={<LockedPaperFooter paper={paper} />}>
      <PaperHero paper={paper} certificate={certificate} />
      <RowGroup>
        <ListRow
          icon={Lock}
          title={t('exams.paper.lockedTitle')}
          subtitle={t('exams.paper.lockedMessage')}
          subtitleLineCount={4}
        />
      </RowGroup>
      <TopicCoverage paper={paper} certificate={certificate} />
    </Page>
  );
}

function OpenPaper({ paper, certificate }) {
  const { t } = useTranslation();
  const attempts = useAttempts(paper.id);
  return (
    <ListPage
      list={attempts}
      renderGroupHeader={() => <SectionHeading title={t('exams.history.title')} />}
      renderRow={(attempt) => <AttemptRow attempt={attempt} hasTitle={false} />}
      footer={<OpenPaperFooter paper={paper} />}
    >
      <PaperHero paper={paper} certificate={certificate} />
      {!attempts.isLoading && attempts.records.length === 0 && (
        <TopicCoverage paper={paper} certificate={certificate} />
      )}
    </ListPage>
  );
}

export function PaperScreen({ route }) {
  const { paper, certificate, isUnlocked, ...query } = usePaper(route.params.paperId);
  if (query.isLoading || query.error) return <QueryPage query={query} />;
  const Content = isUnlocked ? OpenPaper : LockedPaper;
  return <Content paper={paper} certificate={certificate} />;
}
