import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SurfaceCard';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { ToolHero } from '../ai';

export function useResumes() {
  const { userId } = useSession();
  return useRecords({
    collection: 'Resume',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });
}

export function ResumeRow({ resume }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  return (
    <ListRow
      leading={<ScoreArc score={resume.score} size="small" />}
      title={resume.title || t('resume.untitled')}
      subtitle={t('resume.list.subtitle', { time: formatTimestamp(resume.createdAt) })}
      trailing={resume.isPending && <StatusBadge label={t('common.pendingSync')} hue="neutral" />}
      onPress={() => openRoute('Resume', { resumeId: resume.id })}
    />
  );
}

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
      <ToolHero
        label={t('resume.hero.label')}
        title={t('resume.hero.title')}
        caption={t('resume.hero.caption')}
        action={{ label: t('resume.hero.action'), icon: Plus, onPress: () => openRoute('Resume') }}
      />
      <SectionHeading title={t('resume.list.heading')} />
    </ListPage>
  );
}
