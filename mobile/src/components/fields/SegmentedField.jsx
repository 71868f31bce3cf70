import { View } from 'react-native';

import { useFormat } from '../../i18n/use-format';
import { createStyleHook, RADII, SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { FieldMessage } from './FieldFrame';
import { RadioOption } from './RadioOption';

/** Two to four short `options` (`[{ value, label }]`) side by side. `label` is for screen readers. */
export function SegmentedField({ label, options, value, onChange, error, hint }) {
  const styles = useStyles();
  const { formatValidation } = useFormat();
  const hasSelection = options.some((option) => option.value === value);
  return (
    <Column gap="xs">
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <RadioOption
              key={String(option.value)}
              isSelected={isSelected}
              style={[styles.segment, isSelected && styles.selected]}
              onPress={() => onChange(option.value)}
            >
              {index > 0 && !hasSelection && <View style={styles.separator} />}
              <AppText variant="label" tone={isSelected ? 'accent' : 'tertiary'} align="center">
                {option.label}
              </AppText>
            </RadioOption>
          );
        })}
      </View>
      <FieldMessage error={error && formatValidation(error)} hint={hint} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 3,
  },
  separator: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.md,
    left: 0,
    width: 1,
    backgroundColor: colors.skeleton,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
