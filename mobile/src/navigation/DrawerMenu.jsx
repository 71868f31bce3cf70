import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { Icon } from '../components/Icon';
import { Column, Divider, Row } from '../components/Layout';
import { Touchable } from '../components/Touchable';
import { useProfile } from '../data/use-profile';
import { useFormat } from '../i18n/use-format';
import { createStyleHook, RADII, SPACING, TOUCH_TARGET } from '../theme';
import { useOpenRoute, useRoutes, useSectionRoutes } from './routes';
import { SECTIONS } from './sections';
import { joinCaption } from '../i18n/join-caption';

const DRAWER_SECTION_IDS = [...SECTIONS.map((section) => section.id), 'me'];

function DrawerRow({ route, activeName, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = route.name === activeName;
  return (
    <Touchable
      aria-selected={isActive}
      style={[styles.row, isActive && styles.activeRow]}
      onPress={() => onOpen(route.name)}
    >
      <Icon icon={route.icon} tone="accent" />
      <AppText
        variant={isActive ? 'strong' : 'body'}
        tone={isActive ? 'accent' : 'text'}
        style={styles.label}
      >
        {t(route.titleKey)}
      </AppText>
    </Touchable>
  );
}

function DrawerSection({ sectionId, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const routes = useSectionRoutes(sectionId);
  if (routes.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="badge" tone="tertiary" style={styles.heading}>
        {t(`sections.${sectionId}`)}
      </AppText>
      {routes.map((route) => (
        <DrawerRow key={route.name} route={route} {...rowProps} />
      ))}
    </View>
  );
}

export function DrawerMenu({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { formatCity } = useFormat();
  const { displayName, role, cityCode } = useProfile();
  const openRoute = useOpenRoute();
  const homeRoute = useRoutes().find((route) => route.name === 'Home');
  const isOpen = state.history.some((entry) => entry.type === 'drawer');

  function openAndClose(name) {
    navigation.closeDrawer();
    openRoute(name);
  }

  const rowProps = { activeName: state.routes[state.index].name, onOpen: openAndClose };
  const insetStyle = { paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.xl };
  return (
    <ScrollView aria-hidden={!isOpen} contentContainerStyle={[styles.content, insetStyle]}>
      <Row style={styles.brand}>
        <BrandMark size={48} />
        <Column gap="none" isFlexible>
          <AppText variant="heading" numberOfLines={1}>
            {displayName || t('app.name')}
          </AppText>
          <AppText variant="caption" tone="tertiary">
            {joinCaption(t(`roles.${role}`), cityCode && formatCity(cityCode))}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <DrawerRow route={homeRoute} {...rowProps} />
      {DRAWER_SECTION_IDS.map((sectionId) => (
        <DrawerSection key={sectionId} sectionId={sectionId} {...rowProps} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  brand: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  heading: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  activeRow: { backgroundColor: tints.accent },
  label: { flex: 1 },
}));
