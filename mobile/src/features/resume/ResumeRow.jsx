import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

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
