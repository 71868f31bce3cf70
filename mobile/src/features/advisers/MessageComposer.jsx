import { LIMITS } from '@xincheng/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { RemovableAttachmentRow } from './AttachmentRow';
import { useAttachmentPicker } from './use-attachment-picker';
import { IconButton } from '../../components/Button';
import { ChatComposer } from '../../components/chat/ChatComposer';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useIsOnline } from '../../data/connection';

/** Edits `draft`, the result of `useDraft`, and hands it to `onSend({ text, file, materialId })`. */
export function MessageComposer({ draft, isDisabled, onSend }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, attachment, changeText, setAttachment } = draft;
  const picker = useAttachmentPicker((file) => setAttachment({ ...attachment, file }));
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
        <RemovableAttachmentRow file={attachment.file} onRemove={() => setAttachment({})} />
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
