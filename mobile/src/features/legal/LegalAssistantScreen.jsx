import { LIMITS } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalNotice } from './LegalNotice';
import { LegalReply } from './LegalReply';
import { LegalWelcome } from './LegalWelcome';
import { useLegalThread } from './use-legal-thread';
import { IconButton } from '../../components/Button';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { ChatComposer } from '../../components/chat/ChatComposer';
import { ChatPage } from '../../components/chat/ChatPage';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { ErrorNotice } from '../../components/Notice';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useIsOnline } from '../../data/connection';
import { useFormat } from '../../i18n/use-format';

/** Shows the thread `route.params.threadId`, or a new one. */
export function LegalAssistantScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const isOnline = useIsOnline();
  const [newThreadId] = useState(() => randomUUID());
  const threadId = route.params?.threadId ?? newThreadId;
  const [draft, setDraft] = useState('');
  const { discardSheet } = useDiscardGuard(draft.trim() !== '');
  // The composer empties once its text is on the way, and gets it back if the call fails.
  const { list, ask } = useLegalThread(threadId, {
    onMutate: ({ question }) => setDraft((text) => (text === question ? '' : text)),
    onError(error, { question, isRetry }) {
      if (!isRetry) setDraft((text) => `${question}\n${text}`.trim());
    },
  });
  const canAsk = isOnline && !ask.isPending;
  const isTooLong = draft.length > LIMITS.messageLength;

  const askQuestion = (question) =>
    ask.startRequest({ threadId, questionId: randomUUID(), question });

  function retryQuestion(questionId) {
    const { text } = list.records.find(({ id }) => id === questionId);
    ask.startRequest({ threadId, questionId, question: text, isRetry: true });
  }

  function renderMessage(message) {
    if (message.role === 'user') {
      const caption = message.createdAt && formatTimestamp(message.createdAt);
      return <ChatBubble isOwn text={message.text} caption={caption} />;
    }
    return (
      <LegalReply reply={message} onRetry={canAsk && (() => retryQuestion(message.questionId))} />
    );
  }

  return (
    <ChatPage
      list={list}
      renderMessage={renderMessage}
      welcome={<LegalWelcome isDisabled={!canAsk} onAsk={askQuestion} />}
      action={
        <IconButton
          icon={History}
          label={t('legal.history.title')}
          onPress={() => navigation.navigate('LegalHistory')}
        />
      }
      footer={
        <>
          <ErrorNotice error={ask.error} />
          <FieldMessage
            error={isTooLong && t('validation.tooLong', { limit: LIMITS.messageLength })}
          />
          <ChatComposer
            value={draft}
            onChange={setDraft}
            placeholder={t('legal.chat.placeholder')}
            canSend={canAsk && !isTooLong && draft.trim() !== ''}
            onSend={() => askQuestion(draft)}
          />
          {ask.consentSheet}
          {discardSheet}
        </>
      }
    >
      <LegalNotice />
    </ChatPage>
  );
}
