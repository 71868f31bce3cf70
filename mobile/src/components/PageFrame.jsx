import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { createContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NAV_BAR_CLEARANCE, useCurrentRoute, useIsRootScreen } from '../navigation/routes';
import { createStyleHook, SPACING, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';

export const FooterHeightContext = createContext(0);

/** Opens the drawer on a root screen, and goes back on any other. */
export function NavigationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsRootScreen()) {
    const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
    return <IconButton icon={Menu} label={t('navigation.openMenu')} onPress={openDrawer} />;
  }
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />;
}

function PageHeader({ title, action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { titleKey } = useCurrentRoute();
  return (
    <Row>
      <NavigationButton />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title ?? t(titleKey)}
      </AppText>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

/** Returns the style of a page's scrolling content, which ends clear of the bars below it. */
export function useContentStyle(hasFooter) {
  const { bottom } = useSafeAreaInsets();
  const clearance = useIsRootScreen() ? NAV_BAR_CLEARANCE : SPACING.xl;
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: hasFooter ? SPACING.lg : bottom + clearance,
  };
}

function PageFooter({ onLayout, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const restingPadding = useIsRootScreen()
    ? bottom + NAV_BAR_CLEARANCE
    : Math.max(bottom, SPACING.md);
  const paddingBottom = isKeyboardVisible ? SPACING.md : restingPadding;
  return (
    <View style={[styles.footer, { paddingBottom }]} onLayout={onLayout}>
      {children}
    </View>
  );
}

/**
 * The frame of Page, ListPage and ChatPage: a header with `title` (by default the route's) and one
 * `action`, or a custom `header`; the body; and a `footer` that stays above the keyboard.
 */
export function PageFrame({ title, action, header, footer, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Boolean(footer)} style={styles.page}>
      <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
        {header ?? <PageHeader title={title} action={action} />}
      </View>
      <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      {footer && (
        <PageFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </PageFooter>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  title: { flex: 1, fontSize: 20 },
  action: { minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
