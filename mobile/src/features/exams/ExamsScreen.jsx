import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { AttemptRow } from './AttemptRow';
import { SummaryCard } from './SummaryCard';
import { useAttempts, useCertificates } from './use-exams';
import { TextButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { EmptyView, QueryView } from '../../components/QueryView';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { combineQueries } from '../../data/query-state';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { usePapers } from '../purchases';

const RECENT_ATTEMPT_COUNT = 3;
const APPEARANCE_BY_ICON = {
  people: { icon: UsersRound, hue: 'teal' },
  ledger: { icon: Calculator, hue: 'info' },
};

function CertificateCard({ certificate, papers }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const questionCount = papers.reduce((sum, paper) => sum + paper.topicIds.length, 0);
  const freePaperCount = papers.filter((paper) => !paper.paid).length;
  return (
    <SummaryCard
      {...APPEARANCE_BY_ICON[certificate.icon]}
      title={localizeText(certificate.name)}
      summary={localizeText(certificate.summary)}
      badges={[
        { label: t('exams.certificate.guide') },
        { label: t('exams.questionCount', { count: questionCount }) },
        freePaperCount > 0 && {
          label: t('exams.list.freePapers', { count: freePaperCount }),
          hue: 'success',
        },
      ]}
      onPress={() => openRoute('Certificate', { certId: certificate.id })}
    />
  );
}

function RecentAttempts() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const attempts = useAttempts();
  const hasAttempts = attempts.records.length > 0;
  const historyButton = hasAttempts && (
    <TextButton label={t('exams.list.allAttempts')} onPress={() => openRoute('ExamHistory')} />
  );
  return (
    <>
      <SectionHeading title={t('exams.list.recentAttempts')} accessory={historyButton} />
      <QueryView query={attempts}>
        {() =>
          hasAttempts ? (
            <RowGroup>
              {attempts.records.slice(0, RECENT_ATTEMPT_COUNT).map((attempt) => (
                <AttemptRow key={attempt.id} attempt={attempt} />
              ))}
            </RowGroup>
          ) : (
            <EmptyView
              icon={ClipboardList}
              title={t('exams.history.emptyTitle')}
              message={t('exams.history.emptyMessage')}
            />
          )
        }
      </QueryView>
    </>
  );
}

export function ExamsScreen() {
  const { t } = useTranslation();
  const certificates = useCertificates();
  const papers = usePapers();

  function renderContent() {
    if (certificates.records.length === 0) {
      return (
        <EmptyView
          icon={GraduationCap}
          title={t('exams.list.emptyTitle')}
          message={t('exams.list.emptyMessage')}
        />
      );
    }
    return (
      <>
        {certificates.records.map((certificate) => (
          <CertificateCard
            key={certificate.id}
            certificate={certificate}
            papers={papers.records.filter((paper) => paper.cert === certificate.id)}
          />
        ))}
        <RecentAttempts />
      </>
    );
  }

  return (
    <Page>
      <QueryView query={combineQueries(certificates, papers)}>{renderContent}</QueryView>
    </Page>
  );
}
