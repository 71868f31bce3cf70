import Check from 'lucide-react-native/icons/check';

import { createStyleHook, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon, IconTile } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

/** Radio rows. `options` are `[{ value, label, description, icon, hue }]`. */
export function ChoiceList({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <IconTile icon={option.icon} hue={option.hue} size={48} isRound />}
            <Column gap="xxs" isFlexible>
              <AppText variant={option.description ? 'strong' : 'body'}>{option.label}</AppText>
              {Boolean(option.description) && (
                <AppText variant="small" tone="tertiary">
                  {option.description}
                </AppText>
              )}
            </Column>
            <Icon icon={Check} tone={isSelected ? 'accent' : 'transparent'} strokeWidth={2.5} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
}));
