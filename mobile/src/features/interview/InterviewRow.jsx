import { INTERVIEW_QUESTION_COUNT } from '@xincheng/domain';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

const HUES_BY_STATUS = { in_progress: 'info', failed: 'danger' };

export function InterviewRow({ session }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  const { id, role, status, score, answeredCount } = session;
  const time = formatTimestamp(session.createdAt);
  const hue = HUES_BY_STATUS[status];
  const rowProps =
    status === 'scored'
      ? {
          leading: <ScoreArc score={score} size="small" />,
          subtitle: t('interview.list.scored', { time }),
        }
      : {
          leading: <IconTile icon={Mic} hue={hue} size={52} isRound />,
          subtitle: t('interview.list.progress', {
            time,
            answeredCount,
            total: INTERVIEW_QUESTION_COUNT,
          }),
          trailing: <StatusBadge label={t(`interview.statuses.${status}`)} hue={hue} />,
        };
  return (
    <ListRow title={role} onPress={() => openRoute('Interview', { sessionId: id })} {...rowProps} />
  );
}
