import { Touchable } from '../Touchable';

/** The pressable part of one choice in a radio group. Other props go to the Touchable. */
export function RadioOption({ isSelected, ...props }) {
  return <Touchable role="radio" aria-checked={isSelected} haptic="selection" {...props} />;
}
