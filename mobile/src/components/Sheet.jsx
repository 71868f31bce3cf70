import X from 'lucide-react-native/icons/x';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, MOTION, RADII, SPACING, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 400;
const DISMISS_MARGIN_MS = 50;

// iOS drops a modal that is presented while another is being dismissed, so a sheet opens only
// after the last one has closed.
let lastDismissalEndMs = 0;

function recordDismissal() {
  lastDismissalEndMs = performance.now() + MOTION.sheetCloseMs + DISMISS_MARGIN_MS;
}

/** Follows `isOpen`, but stays true during the closing animation. */
function useIsPresented(isOpen) {
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    if (isOpen) return recordDismissal;
  }, [isOpen]);
  useEffect(() => {
    if (isOpen === isPresented) return undefined;
    const delayMs = isOpen ? lastDismissalEndMs - performance.now() : MOTION.sheetCloseMs;
    const timer = setTimeout(() => setIsPresented(isOpen), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [isOpen, isPresented]);
  return isPresented;
}

/** Keeps its last children while `isFrozen`, since a closing sheet's data may already be gone. */
const FreezableContent = memo(
  function Content({ children }) {
    return children;
  },
  (previousProps, nextProps) => nextProps.isFrozen,
);

function SheetPanel({ isOpen, title, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const duration = isOpen ? MOTION.sheetOpenMs : MOTION.sheetCloseMs;
    progress.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
      dragOffset.set(withTiming(0));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden style={styles.fill} onPress={onClose} />
      </Animated.View>
      <Animated.View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <AppText role="heading" variant="heading" align="center">
              <FreezableContent isFrozen={!isOpen}>{title}</FreezableContent>
            </AppText>
            <IconButton
              icon={X}
              label={t('common.close')}
              tone="tertiary"
              isPlain
              style={styles.close}
              onPress={onClose}
            />
          </View>
        </GestureDetector>
        <FreezableContent isFrozen={!isOpen}>
          <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </FreezableContent>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** The bottom sheet. `children` scroll and mount on each opening; `footer` stays above the keyboard. */
export function Sheet(props) {
  const styles = useStyles();
  if (!useIsPresented(props.isOpen)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    paddingHorizontal: TOUCH_TARGET + SPACING.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.skeleton,
  },
  close: { position: 'absolute', top: 18, right: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
