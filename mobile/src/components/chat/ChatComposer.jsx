import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';

import { createStyleHook, RADII, SPACING, TOUCH_TARGET } from '../../theme';
import { IconButton } from '../Button';
import { BareInput } from '../fields/FieldFrame';
import { Row } from '../Layout';

/** The message input of a ChatPage. `leading` is an optional button, such as for attachments. */
export function ChatComposer({ value, onChange, placeholder, canSend, onSend, leading }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-end">
      {leading}
      <BareInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <IconButton
        icon={SendHorizontal}
        label={t('common.send')}
        tone={canSend ? 'onAccent' : 'tertiary'}
        isPlain
        isDisabled={!canSend}
        style={canSend ? styles.readyButton : styles.idleButton}
        onPress={onSend}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 140,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  readyButton: { backgroundColor: colors.accent },
  idleButton: { backgroundColor: colors.inset },
}));
