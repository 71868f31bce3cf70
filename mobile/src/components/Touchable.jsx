import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '../theme';
import { playHaptic } from '../theme/haptics';

const ScalablePressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

/** The base of every control. It shrinks and dims while pressed; Reanimated honours reduced motion. */
export function Touchable({
  role = 'button',
  haptic,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? 0.5 : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - PRESSED_SCALE) * pressProgress.get() }],
  }));

  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <ScalablePressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: MOTION.pressMs }))}
      onPressOut={() => pressProgress.set(withSpring(0, MOTION.spring))}
      style={[style, pressedStyle]}
      {...props}
    />
  );
}
