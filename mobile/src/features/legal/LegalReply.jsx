import { formatCitation, getCitationId } from '@xincheng/domain';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CitationList } from './CitationList';
import { CitationSheet } from './CitationSheet';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { IconTile } from '../../components/Icon';
import { Column, Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import { useCopyText } from '../../components/use-copy-text';
import { useFormat } from '../../i18n/use-format';
import { AiLabel, AiProgress, AiStatusNotice } from '../ai';

const AVATAR = <IconTile icon={Scale} size={28} isRound />;

function ArticleRow({ citation }) {
  const { i18n } = useTranslation();
  const { localizeText } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={localizeText(citation.topic)}
        subtitle={formatCitation(citation, i18n.language)}
        onPress={() => setIsOpen(true)}
      />
      <CitationSheet citation={citation} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** What shows when the model gave no answer: why, and the articles that match the question. */
function FailedReply({ reply, onRetry }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <AiStatusNotice status={reply.status} onRetry={onRetry} />
      {reply.citations.length > 0 && (
        <>
          <AppText variant="label" tone="secondary">
            {t('legal.chat.matchingArticles')}
          </AppText>
          <RowGroup>
            {reply.citations.map((citation) => (
              <ArticleRow key={getCitationId(citation)} citation={citation} />
            ))}
          </RowGroup>
        </>
      )}
    </Column>
  );
}

function AnswerBubble({ reply }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const copyAnswer = () =>
    copyText(`${reply.text}\n\n${t('ai.label')} · ${t('legal.notice.message')}`);
  return (
    <ChatBubble avatar={AVATAR} text={reply.text}>
      {reply.citations.length > 0 && <CitationList citations={reply.citations} />}
      <Divider />
      <Row justify="space-between">
        <AiLabel />
        <TextButton label={t('common.copy')} onPress={copyAnswer} />
      </Row>
    </ChatBubble>
  );
}

/** A message of the assistant. Its `status` is `pending` or the outcome of the model call. */
export function LegalReply({ reply, onRetry }) {
  const { t } = useTranslation();
  if (reply.status === 'ok') return <AnswerBubble reply={reply} />;
  if (reply.status !== 'pending') return <FailedReply reply={reply} onRetry={onRetry} />;
  return (
    <ChatBubble avatar={AVATAR}>
      <AiProgress message={t('legal.chat.searching')} />
    </ChatBubble>
  );
}
