import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';

import { createStyleHook, RADII, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../Icon';
import { Touchable } from '../Touchable';

/** The dashed area that opens the file picker. */
export function FileField({ label, hint, isLoading = false, isDisabled = false, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={isLoading}
      isDisabled={isLoading || isDisabled}
      style={styles.area}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <IconTile icon={Upload} isRound />
      )}
      <AppText variant="strong" tone="accent" align="center">
        {label}
      </AppText>
      <AppText variant="caption" tone="tertiary" align="center">
        {hint}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  spinner: { height: 44 },
}));
