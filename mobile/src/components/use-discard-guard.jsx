import { useNavigation, usePreventRemove } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the user leaves a screen while `isDirty`. Render `discardSheet` in the screen. After
 * a save, `leaveScreen(navigate)` leaves without the question; `navigate` defaults to going back.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(navigate = navigation.goBack) {
    isLeavingRef.current = true;
    navigate();
  }

  const discardSheet = (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      icon={FilePen}
      hue="danger"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardSheet, leaveScreen };
}
