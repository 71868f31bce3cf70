import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { RemovableAttachmentRow, useAttachmentPicker } from '../advisers';

/** The files picked for one material. `value` is an array of them. */
export function MaterialFileField({ label, value, onChange }) {
  const { t } = useTranslation();
  const picker = useAttachmentPicker((file) => onChange([...value, file]));
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="small">{label}</AppText>
        </Column>
        <Chip
          icon={Paperclip}
          label={t('common.add')}
          aria-label={t('orders.materials.upload', { label })}
          onPress={() => picker.mutate()}
        />
      </Row>
      {value.map((file, index) => (
        <RemovableAttachmentRow
          key={index}
          file={file}
          onRemove={() => onChange(value.filter((otherFile) => otherFile !== file))}
        />
      ))}
      <ErrorNotice error={picker.error} />
    </Column>
  );
}
