import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

/** Copies `text` and confirms that in its own label, because an open sheet hides the snackbar. */
export function CopyInvitationButton({ label, text }) {
  const { t } = useTranslation();
  const [copiedText, setCopiedText] = useState(null);
  const isCopied = copiedText === text;

  async function copyInvitation() {
    await setStringAsync(text);
    setCopiedText(text);
  }

  return (
    <Button
      label={isCopied ? t('common.copied') : label}
      icon={isCopied ? Check : Copy}
      onPress={copyInvitation}
    />
  );
}
