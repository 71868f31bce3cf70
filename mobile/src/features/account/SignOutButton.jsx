import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from './use-sign-out';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useQueuedEdits } from '../../data/use-edits';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOutUser = useSignOut();
  const count = useQueuedEdits().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('account.signOut.title')}
        variant="neutral"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon={LogOut}
        hue="danger"
        title={t('account.signOut.title')}
        message={
          count > 0 ? t('account.signOut.unsynced', { count }) : t('account.signOut.message')
        }
        confirmLabel={t('account.signOut.confirm')}
        onConfirm={signOutUser}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
