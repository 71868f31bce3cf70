import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { useSnackbar } from './Snackbar';
import { useEditMutation } from '../data/use-edits';

/**
 * Deletes a record after a question. As a header action it then calls `onDeleted`, by default going
 * back. With `isInRow` it is a plain button at the end of the record's row, and the screen stays.
 */
export function DeleteRecordButton({
  collection,
  recordId,
  label,
  title,
  message,
  isInRow = false,
  onDeleted,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showError } = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);
  // The queued edit hides the record, and this button with it, before the mutation settles.
  const deletion = useEditMutation({
    onSuccess() {
      showSuccess(t('common.deleted'));
      if (!isInRow) (onDeleted ?? navigation.goBack)();
    },
    onError: showError,
  });
  return (
    <>
      <IconButton
        icon={Trash}
        label={label ?? t('common.delete')}
        tone={isInRow ? 'tertiary' : 'text'}
        isPlain={isInRow}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        {...{ isOpen, title, message }}
        icon={Trash}
        hue="danger"
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate({ collection, recordId, action: 'delete' })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
