import { View } from 'react-native';

import { useFormat } from '../../i18n/use-format';
import { createStyleHook, RADII, SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldFrame';

/** Two to four short `options` (`[{ value, label }]`) side by side. `label` is for screen readers. */
export function SegmentedField({ label, options, value, onChange, error, hint }) {
  const styles = useStyles();
  const { formatValidation } = useFormat();
  return (
    <Column gap="xs">
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              style={[styles.segment, isSelected && styles.selected]}
              onPress={() => onChange(option.value)}
            >
              <AppText variant="label" tone={isSelected ? 'accent' : 'tertiary'} align="center">
                {option.label}
              </AppText>
            </Touchable>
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
  selected: { backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
