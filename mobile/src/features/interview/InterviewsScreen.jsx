import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { InterviewRow } from './InterviewRow';
import { useInterviewSessions } from './use-interview-sessions';
import { IntroCard } from '../../components/IntroCard';
import { ListPage } from '../../components/ListPage';
import { SectionHeading } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';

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
      <IntroCard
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
