import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentRow } from './AttachmentRow';
import { ParticipantAvatar } from './ParticipantAvatar';
import { StoredAttachment } from './StoredAttachment';
import { useOrderEventText } from './use-threads';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { Column, Row } from '../../components/Layout';
import { useSession } from '../../data/SessionProvider';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { createStyleHook, RADII, SPACING } from '../../theme';

const AVATAR_SIZE = 32;

function EventLine({ message }) {
  const styles = useStyles();
  const { formatTimestamp } = useFormat();
  const formatEvent = useOrderEventText();
  return (
    <View style={styles.event}>
      <AppText variant="caption" tone="secondary" align="center">
        {`${formatEvent(message.event)} · ${formatTimestamp(message.createdAt)}`}
      </AppText>
    </View>
  );
}

function ThreadMessage({ message }) {
  const { userId } = useSession();
  const { formatTimestamp } = useFormat();
  const { senderId, senderRole, senderName, text, attachment, createdAt } = message;
  const isOwn = senderId === userId;
  const captionParts = [!isOwn && senderName, formatTimestamp(createdAt)];
  return (
    <ChatBubble
      isOwn={isOwn}
      avatar={
        !isOwn && (
          <ParticipantAvatar participantRole={senderRole} name={senderName} size={AVATAR_SIZE} />
        )
      }
      text={text}
      caption={joinCaption(...captionParts)}
    >
      {attachment && <StoredAttachment message={message} />}
    </ChatBubble>
  );
}

/** A stored message: a step of the order, what somebody wrote, or both. */
export function StoredMessage({ message }) {
  return (
    <Column>
      {message.event && <EventLine message={message} />}
      {Boolean(message.text || message.attachment) && <ThreadMessage message={message} />}
    </Column>
  );
}

/** An entry of the outbox, which is being sent or has failed. */
export function UnsentMessage({ entry, onRetry, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatError } = useFormat();
  const { text, file, isSending, error, canRetry } = entry;
  const actions = (
    <Row gap="lg">
      <TextButton label={t('common.edit')} hue="secondary" onPress={onEdit} />
      {canRetry && <TextButton label={t('common.retry')} onPress={onRetry} />}
    </Row>
  );
  const reason = canRetry ? error && formatError(error) : t('advisers.chat.pickFileAgain');
  return (
    <Column gap="xs" style={!isSending && styles.failed}>
      <ChatBubble
        isOwn
        text={text}
        caption={isSending ? t('advisers.chat.sending') : t('advisers.chat.failed')}
        captionTone={isSending ? 'tertiary' : 'danger'}
        action={!isSending && actions}
      >
        {file && <AttachmentRow file={file} />}
      </ChatBubble>
      {!isSending && Boolean(reason) && (
        <AppText variant="caption" tone="tertiary" align="right">
          {reason}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  event: {
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  failed: { paddingBottom: SPACING.xs },
}));
