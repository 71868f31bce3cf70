import { getUserThreadId } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ParticipantAvatar } from './ParticipantAvatar';
import { ThreadChat } from './ThreadChat';
import { usePartyName, useThread } from './use-threads';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { useSession } from '../../data/SessionProvider';
import { SPACING } from '../../theme';

const SUGGESTION_IDS = ['insurance', 'dismissal', 'subsidy'];

function Welcome({ advisorName, onSuggest }) {
  const { t } = useTranslation();
  return (
    <Column align="center" style={styles.welcome}>
      <ParticipantAvatar participantRole="adviser" name={advisorName} size={80} />
      <AppText variant="heading" align="center">
        {t('advisers.welcome.title')}
      </AppText>
      <AppText variant="small" tone="tertiary" align="center">
        {t('advisers.welcome.message')}
      </AppText>
      <Column gap="none" align="center">
        {SUGGESTION_IDS.map((id) => {
          const question = t(`advisers.welcome.suggestions.${id}`);
          return <Chip key={id} label={question} onPress={() => onSuggest(question)} />;
        })}
      </Column>
    </Column>
  );
}

/** The user's thread with their adviser. An adviser opens a client's with the param `threadId`. */
export function AdviserChatScreen({ route }) {
  const { userId } = useSession();
  const threadId = route.params?.threadId ?? getUserThreadId(userId);
  const { record: thread } = useThread(threadId);
  const formatPartyName = usePartyName();
  return (
    <ThreadChat
      key={threadId}
      threadId={threadId}
      thread={thread}
      title={formatPartyName(thread)}
      renderWelcome={(setDraftText) => (
        <Welcome advisorName={thread?.advisorName} onSuggest={setDraftText} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  welcome: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg },
});
