import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyleHook, RADII, SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

/** The square of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} tone="onAccent" size={15} strokeWidth={3} />}
    </View>
  );
}

function ToggleRow({ role, label, hint, value, onChange, leading, trailing }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={Boolean(value)}
      haptic="selection"
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      {leading}
      <Column gap="xxs" isFlexible>
        <AppText variant="small">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" tone="tertiary">
            {hint}
          </AppText>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

export function CheckboxField(props) {
  return <ToggleRow role="checkbox" leading={<CheckMark isChecked={props.value} />} {...props} />;
}

export function SwitchField(props) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.value && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ToggleRow role="switch" trailing={track} {...props} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  track: { width: 46, padding: 3, borderRadius: RADII.full, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: colors.onHero },
}));
