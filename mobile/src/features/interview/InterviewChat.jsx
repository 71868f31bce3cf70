import {
  findOpenQuestionIndex,
  INTERVIEW_ANSWER_MAX_LENGTH,
  INTERVIEW_COMPETENCIES,
  INTERVIEW_QUESTION_COUNT,
} from '@xincheng/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { ChatComposer } from '../../components/chat/ChatComposer';
import { ChatPage } from '../../components/chat/ChatPage';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { StepDots } from '../../components/StepDots';
import { useAnnouncement } from '../../components/use-announcement';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { AiLabel, AiProgress, AiStatusNotice, useAiMutation } from '../ai';

/** Returns the conversation, newest first. `pendingRequest` is the input of a call under way. */
function listMessages({ qa }, pendingRequest) {
  const turns = qa.flatMap(({ q: question, a: storedAnswer }, index) => {
    const answer = pendingRequest?.questionIndex === index ? pendingRequest.answer : storedAnswer;
    return [
      { id: `question-${index}`, kind: 'question', text: question, index },
      ...(answer ? [{ id: `answer-${index}`, kind: 'answer', text: answer }] : []),
    ];
  });
  const isWaiting = pendingRequest && turns.at(-1)?.kind !== 'question';
  const progress = { id: 'progress', kind: 'progress', index: qa.length };
  return [{ id: 'intro', kind: 'intro' }, ...turns, ...(isWaiting ? [progress] : [])].reverse();
}

function Message({ message: { kind, text, index } }) {
  const { t } = useTranslation();
  if (kind === 'answer') return <ChatBubble isOwn text={text} />;
  if (kind === 'intro') {
    return (
      <AppText variant="caption" tone="tertiary" align="center">
        {t('interview.chat.intro')}
      </AppText>
    );
  }
  const avatar = <IconTile icon={Sparkles} size={28} isRound />;
  if (kind === 'progress') {
    const isLast = index === INTERVIEW_QUESTION_COUNT;
    return (
      <ChatBubble avatar={avatar}>
        <AiProgress message={isLast ? t('interview.chat.scoring') : t('interview.chat.asking')} />
      </ChatBubble>
    );
  }
  const competency = t(`interview.competencies.${INTERVIEW_COMPETENCIES[index]}`);
  const caption = t('interview.questionLabel', { number: index + 1, competency });
  return <ChatBubble avatar={avatar} text={text} caption={caption} />;
}

function AnswerComposer({ text, isEnabled, onChange, onSend }) {
  const { t } = useTranslation();
  const limit = INTERVIEW_ANSWER_MAX_LENGTH;
  const { length } = text.trim();
  return (
    <>
      <FieldMessage error={length > limit && t('interview.chat.tooLong', { length, limit })} />
      <ChatComposer
        value={text}
        placeholder={t('interview.chat.placeholder')}
        canSend={isEnabled && length > 0 && length <= limit}
        onChange={onChange}
        onSend={onSend}
      />
    </>
  );
}

/** What the user can do when it is the model's turn and no call is under way. */
function StalledActions({ session: { aiStatus }, onContinue, onRestart }) {
  const { t } = useTranslation();
  if (aiStatus === 'refused') {
    return <Button label={t('interview.chat.editJob')} onPress={onRestart} />;
  }
  return (
    <Button label={aiStatus ? t('common.retry') : t('common.continue')} onPress={onContinue} />
  );
}

export function InterviewChat({ session, action, onRestart, onReply }) {
  const { id: sessionId, qa } = session;
  const interview = useAiMutation('aiInterview', { onSuccess: ({ result }) => onReply(result) });
  const { isPending } = interview;
  useAnnouncement(qa.at(-1)?.q);

  // The draft belongs to one question, and shows again if its answer did not reach the server.
  const [draft, setDraft] = useState(null);
  const questionIndex = findOpenQuestionIndex(session);
  const storedAnswer = qa[questionIndex]?.a ?? '';
  const text = draft?.questionIndex === questionIndex ? draft.text : storedAnswer;
  const { discardSheet } = useDiscardGuard(text.trim() !== storedAnswer);

  const continueInterview = () => interview.startRequest({ action: 'continue', sessionId });
  const sendAnswer = () =>
    interview.startRequest({ action: 'answer', sessionId, questionIndex, answer: text.trim() });

  const footer = (
    <>
      <ErrorNotice error={interview.error} />
      {!isPending && <AiStatusNotice status={session.aiStatus} />}
      {questionIndex === null && !isPending ? (
        <StalledActions session={session} onContinue={continueInterview} onRestart={onRestart} />
      ) : (
        <AnswerComposer
          text={isPending ? '' : text}
          isEnabled={!isPending}
          onChange={(nextText) => isPending || setDraft({ questionIndex, text: nextText })}
          onSend={sendAnswer}
        />
      )}
    </>
  );
  return (
    <ChatPage
      title={session.role}
      action={action}
      footer={footer}
      list={{ records: listMessages(session, isPending && interview.variables) }}
      renderMessage={(message) => <Message message={message} />}
    >
      <Row justify="space-between">
        <StepDots stepCount={INTERVIEW_QUESTION_COUNT} stepIndex={Math.max(0, qa.length - 1)} />
        <AiLabel />
      </Row>
      <AiStatusNotice isTrimmed={session.isTrimmed} />
      {interview.consentSheet}
      {discardSheet}
    </ChatPage>
  );
}
