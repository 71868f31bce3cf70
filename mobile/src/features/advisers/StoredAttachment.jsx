import { useIsMutating, useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { AttachmentRow, isImageName } from './AttachmentRow';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { Touchable } from '../../components/Touchable';
import { useCallFunction } from '../../data/use-callable';
import { useServices } from '../../services/context';
import { useTheme } from '../../theme';

const DOWNLOAD_KEY = ['readAttachment'];

/** The attachment of a stored message. An image opens in a sheet, any other file in the share sheet. */
export function StoredAttachment({ message: { id: messageId, threadId, attachment } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const { showError } = useSnackbar();
  const callFunction = useCallFunction();
  const [image, setImage] = useState(null);
  const download = useMutation({
    mutationKey: DOWNLOAD_KEY,
    async mutationFn() {
      const file = await callFunction('readAttachment', { threadId, messageId });
      if (isImageName(file.name)) setImage(file);
      else await files.shareFile(file);
    },
    onError: showError,
  });
  // Each download ends in a sheet, and iOS refuses a second one, so only one runs at a time.
  const isAnyDownloading = useIsMutating({ mutationKey: DOWNLOAD_KEY }) > 0;
  const sharing = useMutation({ mutationFn: () => files.shareFile(image) });

  function closeImage() {
    setImage(null);
    sharing.reset();
  }

  const trailing = download.isPending ? (
    <ActivityIndicator color={colors.accent} />
  ) : (
    <Icon icon={Download} size={18} />
  );
  return (
    <>
      <Touchable
        aria-label={t('advisers.attachment.open', { name: attachment.name })}
        isDisabled={isAnyDownloading}
        onPress={() => download.mutate()}
      >
        <AttachmentRow file={attachment} trailing={trailing} />
      </Touchable>
      <Sheet
        isOpen={image !== null}
        title={attachment.name}
        footer={
          <>
            <ErrorNotice error={sharing.error} />
            <Button label={t('advisers.attachment.share')} onPress={() => sharing.mutate()} />
          </>
        }
        onClose={closeImage}
      >
        {image && (
          <Image
            accessible
            aria-label={attachment.name}
            source={{ uri: `data:image/*;base64,${image.base64}` }}
            resizeMode="contain"
            style={styles.image}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
});
