import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import { IntroCard } from '../../components/IntroCard';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SurfaceCard';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { CompanyGate } from '../company';

function ScreeningList({ companyId }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  const jobs = useRecords({
    collection: 'ScreeningJob',
    filters: [['companyId', '==', companyId]],
    orderBy: ['createdAt', 'desc'],
  });
  return (
    <ListPage
      list={jobs}
      renderRow={(job) => (
        <ListRow
          icon={BriefcaseBusiness}
          hue="info"
          title={job.title}
          subtitle={t('screening.list.subtitle', {
            count: job.candidateCount,
            time: formatTimestamp(job.createdAt),
          })}
          onPress={() => openRoute('Screening', { jobId: job.id })}
        />
      )}
      empty={{
        icon: UserSearch,
        title: t('screening.list.emptyTitle'),
        message: t('screening.list.emptyMessage'),
      }}
    >
      <IntroCard
        label={t('screening.hero.label')}
        title={t('screening.hero.title')}
        caption={t('screening.fairness')}
        action={{
          label: t('screening.form.title'),
          icon: Plus,
          onPress: () => openRoute('NewScreening', { companyId }),
        }}
      />
      <SectionHeading title={t('screening.list.heading')} />
    </ListPage>
  );
}

export function ScreeningsScreen() {
  return <CompanyGate>{(company) => <ScreeningList companyId={company.id} />}</CompanyGate>;
}
