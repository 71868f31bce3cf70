import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ResumeRow } from './ResumeRow';
import { useResumes } from './use-resumes';
import { IntroCard } from '../../components/IntroCard';
import { ListPage } from '../../components/ListPage';
import { SectionHeading } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';

export function ResumesScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <ListPage
      list={useResumes()}
      renderRow={(resume) => <ResumeRow resume={resume} />}
      empty={{
        icon: FileText,
        title: t('resume.list.emptyTitle'),
        message: t('resume.list.emptyMessage'),
      }}
    >
      <IntroCard
        label={t('resume.hero.label')}
        title={t('resume.hero.title')}
        caption={t('resume.hero.caption')}
        action={{ label: t('resume.hero.action'), icon: Plus, onPress: () => openRoute('Resume') }}
      />
      <SectionHeading title={t('resume.list.heading')} />
    </ListPage>
  );
}
