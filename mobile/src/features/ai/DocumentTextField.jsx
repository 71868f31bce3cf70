import { DOCUMENT_TEXT_MAX_LENGTH, LIMITS } from '@xincheng/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useCallFunction } from '../../data/use-callable';
import { useUploadMutation } from '../../data/use-upload';
import { useFormat } from '../../i18n/use-format';

// A legacy .doc file can be picked, so that its owner learns how to convert it.
export const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/msword',
];

function ImportNotice({ importedFile, onUndo }) {
  const { t } = useTranslation();
  const { name, isTruncated, previousText } = importedFile;
  return (
    <Notice
      hue={isTruncated ? 'warning' : 'success'}
      icon={FileText}
      title={name}
      message={
        isTruncated
          ? t('ai.input.truncated', { limit: DOCUMENT_TEXT_MAX_LENGTH })
          : t('ai.input.imported')
      }
      action={previousText ? { label: t('ai.input.undo'), onPress: onUndo } : undefined}
    />
  );
}

/** Text that is pasted, or imported from a PDF or DOCX file. It takes TextField's props. */
export function DocumentTextField({ label, value, onChange, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const callFunction = useCallFunction();
  const limit = LIMITS.aiInputLength;
  const upload = useUploadMutation({
    mimeTypes: DOCUMENT_MIME_TYPES,
    async handleUpload(file) {
      const { text, isTruncated } = await callFunction('extractText', { file });
      onChange(text);
      return { name: file.name, isTruncated, previousText: value };
    },
  });

  function undoImport() {
    onChange(upload.data.previousText);
    upload.reset();
  }

  return (
    <Column gap="sm">
      <TextField
        isMultiline
        countLimit={limit}
        placeholder={t('ai.input.placeholder')}
        hint={value?.length > limit ? t('ai.input.overLimit', { limit }) : hint}
        {...{ label, value, onChange }}
        {...fieldProps}
      />
      {upload.data && <ImportNotice importedFile={upload.data} onUndo={undoImport} />}
      {upload.error && (
        <Notice hue="danger" title={formatError(upload.error)} message={t('ai.input.pasteHint')} />
      )}
      <Button
        label={t('ai.input.import')}
        aria-label={t('ai.input.importInto', { label })}
        icon={Upload}
        variant="tonal"
        isLoading={upload.isPending}
        onPress={() => upload.mutate()}
      />
    </Column>
  );
}
