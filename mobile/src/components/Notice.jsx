import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../i18n/use-format';
import { RADII, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './use-announcement';

const ICONS_BY_HUE = { danger: CircleAlert, warning: CircleAlert, success: CircleCheck };

/** An inline banner. `action` is `{ label, onPress }`. */
export function Notice({ hue = 'info', icon, title, message, action }) {
  const { tints } = useTheme();
  useAnnouncement(hue === 'danger' && (title || message));
  return (
    <Row style={[styles.notice, { backgroundColor: tints[hue] }]}>
      <Icon icon={icon ?? ICONS_BY_HUE[hue] ?? Info} tone={hue} />
      <Column
        gap="xxs"
        isFlexible
        accessible
        role={hue === 'danger' ? 'alert' : undefined}
        aria-live={hue === 'danger' ? 'off' : 'polite'}
      >
        {Boolean(title) && (
          <AppText variant="label" tone={hue}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant={title ? 'caption' : 'small'} tone={hue}>
            {message}
          </AppText>
        )}
      </Column>
      {action && <TextButton hue={hue} {...action} />}
    </Row>
  );
}

/** The message of a failed action. It renders nothing without `error`, or when the user cancelled. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (!error || error.code === 'cancelled') return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice hue="danger" message={formatError(error)} action={action} />;
}

/** Small print at the end of a page. */
export function Footnote({ children }) {
  return (
    <AppText variant="caption" tone="tertiary" align="center" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  footnote: { paddingHorizontal: SPACING.lg },
});
