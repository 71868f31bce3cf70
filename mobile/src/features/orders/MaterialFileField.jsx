import { useMutation } from '@tanstack/react-query';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { useServices } from '../../services/context';
import { AttachmentRow, pickAttachment } from '../advisers';

/** The files picked for one material. `value` is an array of them. */
export function MaterialFileField({ label, value, onChange }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const picker = useMutation({
    mutationFn: () => pickAttachment(files),
    onSuccess: (file) => file && onChange([...value, file]),
  });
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
        <AttachmentRow
          key={index}
          file={file}
          trailing={
            <IconButton
              icon={X}
              label={t('advisers.attachment.remove')}
              tone="tertiary"
              isPlain
              onPress={() => onChange(value.filter((otherFile) => otherFile !== file))}
            />
          }
        />
      ))}
      <ErrorNotice error={picker.error} />
    </Column>
  );
}
