import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useFormat } from '../i18n/use-format';
import { createStyleHook, MOTION, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';

/** An empty, locked or finished state. `action` holds the props of a Button. */
export function EmptyView({ icon, hue, title, message, action }) {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.empty}>
      <IconTile icon={icon} hue={hue} size={80} isRound />
      <Column gap="xs" align="center">
        <AppText variant="strong" align="center">
          {title}
        </AppText>
        <AppText variant="small" tone="tertiary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button variant="tonal" {...action} />}
    </Column>
  );
}

/** The state of a read that failed or that needs a connection. */
export function ErrorView({ error, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (error.code === 'offline') {
    return (
      <EmptyView
        icon={WifiOff}
        hue="neutral"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  return (
    <EmptyView
      icon={CircleAlert}
      hue="danger"
      title={t('states.errorTitle')}
      message={formatError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LoadingRows({ rowCount = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, { duration: MOTION.pulseMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.loadingRow}>
          <View style={styles.loadingDisc} />
          <Column gap="sm" isFlexible>
            <View style={[styles.loadingLine, { width: '60%' }]} />
            <View style={[styles.loadingLine, { width: '40%' }]} />
          </Column>
        </Row>
      ))}
    </Animated.View>
  );
}

/** Shows the loading or error state of a data hook's result, and else `children()`. */
export function QueryView({ query, children }) {
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  if (query.isLoading) return <LoadingRows />;
  return children();
}

const useStyles = createStyleHook(({ colors }) => ({
  empty: { paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.xl },
  loadingRow: { padding: SPACING.md },
  loadingDisc: {
    width: 44,
    height: 44,
    borderRadius: RADII.full,
    backgroundColor: colors.skeleton,
  },
  loadingLine: { height: 12, borderRadius: RADII.full, backgroundColor: colors.skeleton },
}));
