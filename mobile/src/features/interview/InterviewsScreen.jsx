import { INTERVIEW_QUESTION_COUNT } from '@xincheng/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { IconTile } from '../../components/Icon';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SurfaceCard';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { ToolHero } from '../ai';

const HUES_BY_STATUS = { in_progress: 'info', failed: 'danger' };

export function useInterviewSessions() {
  const { userId } = useSession();
  return useRecords({
    collection: 'InterviewSession',
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });
}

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

export function InterviewsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <ListPage
      list={useInterviewSessions()}
      renderRow={(session) => <InterviewRow session={session} />}
      empty={{
        icon: MessagesSquare,
        title: t('interview.list.emptyTitle'),
        message: t('interview.list.emptyMessage'),
      }}
    >
      <ToolHero
        label={t('interview.hero.label')}
        title={t('interview.hero.title')}
        caption={t('interview.hero.caption')}
        action={{
          label: t('interview.hero.action'),
          icon: Plus,
          onPress: () => openRoute('InterviewSetup'),
        }}
      />
      <SectionHeading title={t('interview.list.heading')} />
    </ListPage>
  );
}
