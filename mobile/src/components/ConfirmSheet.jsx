import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

/** Asks before an action. It cannot be closed while `isLoading`, and shows the action's `error`. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  icon,
  hue = 'accent',
  confirmLabel,
  cancelLabel,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Row align="stretch">
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="neutral"
          isFlexible
          isDisabled={isLoading}
          onPress={onClose}
        />
        <Button
          label={confirmLabel}
          hue={hue}
          isFlexible
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} footer={footer} onClose={() => isLoading || onClose()}>
      {Boolean(message) && (
        <Column align="center">
          {icon && <IconTile icon={icon} hue={hue} size={64} isRound />}
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        </Column>
      )}
      {children}
    </Sheet>
  );
}
