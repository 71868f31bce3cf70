import Check from 'lucide-react-native/icons/check';

import { createStyleHook, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon, IconTile } from '../Icon';
import { Column } from '../Layout';
import { RadioOption } from './RadioOption';

/** Radio rows. `options` are `[{ value, label, description, icon, hue }]`. */
export function ChoiceList({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={String(option.value)}
            isSelected={isSelected}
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
          </RadioOption>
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
