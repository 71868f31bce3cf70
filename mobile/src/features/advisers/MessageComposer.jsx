import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@xincheng/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AttachmentRow } from './AttachmentRow';
import { pickAttachment } from './use-outbox';
import { IconButton } from '../../components/Button';
import { ChatComposer } from '../../components/chat/ChatComposer';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useIsOnline } from '../../data/connection';
import { useServices } from '../../services/context';

/** Edits `draft`, the result of `useDraft`, and hands it to `onSend({ text, file, materialId })`. */
export function MessageComposer({ draft, isDisabled, onSend }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const { text, attachment, changeText, setAttachment } = draft;
  const picker = useMutation({
    mutationFn: () => pickAttachment(files),
    onSuccess: (file) => file && setAttachment({ ...attachment, file }),
  });
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > LIMITS.messageLength;
  const hasContent = trimmedText !== '' || Boolean(attachment.file);

  function sendDraft() {
    onSend({ text: trimmedText, ...attachment });
    changeText('');
    setAttachment({});
    picker.reset();
  }

  return (
    <>
      <ErrorNotice error={picker.error} />
      {isTooLong && (
        <Notice
          hue="danger"
          message={t('advisers.chat.tooLong', { limit: LIMITS.messageLength })}
        />
      )}
      {attachment.file && (
        <AttachmentRow
          file={attachment.file}
          trailing={
            <IconButton
              icon={X}
              label={t('advisers.attachment.remove')}
              tone="tertiary"
              isPlain
              onPress={() => setAttachment({})}
            />
          }
        />
      )}
      <ChatComposer
        value={text}
        onChange={changeText}
        placeholder={t('advisers.chat.placeholder')}
        canSend={hasContent && isOnline && !isTooLong && !isDisabled}
        onSend={sendDraft}
        leading={
          <IconButton
            icon={Paperclip}
            label={t('advisers.attachment.add')}
            tone="secondary"
            onPress={() => picker.mutate()}
          />
        }
      />
    </>
  );
}
