import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function isImageName(name) {
  return /\.(jpe?g|png|webp|gif)$/i.test(name);
}

/** A file's name and size. `trailing` ends the row. */
export function AttachmentRow({ file: { name, sizeBytes }, trailing }) {
  const { t } = useTranslation();
  const sizeText =
    sizeBytes >= MEGABYTE
      ? t('advisers.attachment.megabytes', { size: (sizeBytes / MEGABYTE).toFixed(1) })
      : t('advisers.attachment.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  return (
    <Row gap="sm" style={styles.row}>
      <IconTile icon={isImageName(name) ? ImageIcon : FileText} hue="info" size={40} />
      <Column gap="none" style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" tone="tertiary">
          {sizeText}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

export function RemovableAttachmentRow({ file, onRemove }) {
  const { t } = useTranslation();
  const removeButton = (
    <IconButton
      icon={X}
      label={t('advisers.attachment.remove')}
      tone="tertiary"
      isPlain
      onPress={onRemove}
    />
  );
  return <AttachmentRow file={file} trailing={removeButton} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 44 },
  text: { flexGrow: 1, flexShrink: 1 },
});
