import { useIsFocused } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageComposer } from './MessageComposer';
import { StoredMessage, UnsentMessage } from './MessageItems';
import { useDraft } from './use-draft';
import { useOutbox } from './use-outbox';
import { useParticipantRole } from './use-threads';
import { IconButton } from '../../components/Button';
import { ChatPage } from '../../components/chat/ChatPage';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import { useIsOnline } from '../../data/connection';
import { useCallableMutation } from '../../data/use-callable';
import { useRecords } from '../../data/use-records';

/** Clears the unread count while the thread is on screen. After a failure it stays until next time. */
function useReadReceipt(thread, role) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useCallableMutation('markThreadRead');
  const { id: threadId, lastMessageAt } = thread ?? {};
  const shouldMark = isFocused && isOnline && thread?.[`${role}UnreadCount`] > 0;
  useEffect(() => {
    if (shouldMark) markRead({ threadId });
  }, [shouldMark, threadId, lastMessageAt, markRead]);
}

/** Returns the stored messages with the outbox's entries before them, newest first. */
function useMessageList(threadId, { entries, removeEntry }) {
  const list = useRecords({
    collection: `Thread/${threadId}/Message`,
    orderBy: ['createdAt', 'desc'],
  });
  const isStored = (entry) => list.records.some((message) => message.id === entry.id);

  // A call can time out after the server has stored its message.
  const deliveredId = entries.find((entry) => !entry.isSending && isStored(entry))?.id;
  useEffect(() => {
    if (deliveredId) removeEntry(deliveredId);
  }, [deliveredId, removeEntry]);

  const unsentEntries = entries.filter((entry) => !isStored(entry)).reverse();
  return { ...list, records: [...unsentEntries, ...list.records] };
}

function HandledButton({ threadId }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useSnackbar();
  const { mutate, isPending } = useCallableMutation('markThreadRead', {
    onSuccess: () => showSuccess(t('advisers.chat.handled')),
    onError: showError,
  });
  return (
    <IconButton
      icon={CheckCheck}
      label={t('advisers.chat.markHandled')}
      isDisabled={isPending}
      onPress={() => mutate({ threadId, isHandled: true })}
    />
  );
}

/**
 * The chat screen of `threadId`, whose record is `thread` once loaded. `children` are pinned above
 * the messages, and `renderWelcome(setDraftText)` fills an empty thread.
 */
export function ThreadChat({ threadId, thread, title, renderWelcome, children }) {
  const { t } = useTranslation();
  const role = useParticipantRole(thread);
  const outbox = useOutbox(threadId);
  const draft = useDraft(threadId);
  const list = useMessageList(threadId, outbox);
  useReadReceipt(thread, role);

  function editEntry(entry) {
    draft.restoreEntry(entry);
    outbox.removeEntry(entry.id);
  }

  function renderMessage(item) {
    if (item.createdAt) return <StoredMessage message={item} />;
    return (
      <UnsentMessage
        entry={item}
        onRetry={() => outbox.retryEntry(item)}
        onEdit={() => editEntry(item)}
      />
    );
  }

  const isForbidden = list.error?.code === 'forbidden';
  return (
    <ChatPage
      title={title}
      action={role === 'adviser' && thread.isAwaitingReply && <HandledButton threadId={threadId} />}
      list={list}
      renderMessage={renderMessage}
      welcome={renderWelcome?.(draft.changeText)}
      footer={
        !isForbidden && (
          <MessageComposer draft={draft} isDisabled={outbox.isLoading} onSend={outbox.addEntry} />
        )
      }
    >
      {children}
      {thread?.advisorId === null && (
        <Notice
          icon={Clock}
          title={t('advisers.waiting.title')}
          message={t('advisers.waiting.message')}
        />
      )}
    </ChatPage>
  );
}
