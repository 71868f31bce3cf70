import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSnackbar } from '../../components/Snackbar';
import { useEditMutation } from '../../data/use-edits';

/** The header action that deletes a screen's record after a question. `onDeleted` defaults to going back. */
export function DeleteRecordButton({ collection, recordId, title, message, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useEditMutation({
    onSuccess() {
      showSuccess(t('common.deleted'));
      (onDeleted ?? navigation.goBack)();
    },
  });
  return (
    <>
      <IconButton icon={Trash} label={t('common.delete')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        {...{ isOpen, title, message }}
        icon={Trash}
        hue="danger"
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({ collection, recordId, action: 'delete' })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
