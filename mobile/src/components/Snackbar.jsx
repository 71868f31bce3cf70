import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '../i18n/use-format';
import { createStyleHook, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './Icon';
import { playHaptic } from '../theme/haptics';

const VISIBLE_MS = 3000;

const SnackbarContext = createContext(null);

/** Returns `{ showSuccess(message), showError(error) }`. An open sheet hides it: use ErrorNotice there. */
export function useSnackbar() {
  return use(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatError } = useFormat();
  const [entry, setEntry] = useState(null);

  const actions = useMemo(
    () => ({
      showSuccess: (message) => setEntry({ message, isError: false }),
      showError: (error) => setEntry({ message: formatError(error), isError: true }),
    }),
    [formatError],
  );

  useEffect(() => {
    if (!entry) return undefined;
    playHaptic(entry.isError ? 'error' : 'success');
    AccessibilityInfo.announceForAccessibility(entry.message);
    const timer = setTimeout(() => setEntry(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [entry]);

  return (
    <SnackbarContext value={actions}>
      {children}
      {entry && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOutUp}
          style={[styles.snackbar, { top: insets.top + SPACING.sm }]}
        >
          <IconTile
            icon={entry.isError ? CircleAlert : CircleCheck}
            hue={entry.isError ? 'danger' : 'success'}
            size={32}
          />
          <AppText variant="label" style={styles.message}>
            {entry.message}
          </AppText>
        </Animated.View>
      )}
    </SnackbarContext>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.hero,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
