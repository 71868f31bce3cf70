import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme';
import { createStackNavigator } from './create-stack-navigator';
import { DrawerMenu } from './DrawerMenu';
import { FloatingNavBar } from './FloatingNavBar';
import { MAIN_ROUTE, RootScreenContext, RoutesContext, useRoutes } from './routes';

const DRAWER_WIDTH = 280;

const Stack = createStackNavigator();
const Drawer = createDrawerNavigator();

export const navigationRef = createNavigationContainerRef();

function MainScreen() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const rootRoutes = useRoutes()
    .filter((route) => route.tab)
    .sort((first, second) => first.tab.order - second.tab.order);
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        swipeEdgeWidth: 24,
        overlayColor: colors.scrim,
        drawerStyle: { width: Math.min(DRAWER_WIDTH, width * 0.85) },
      }}
      screenLayout={({ route, children }) => (
        <RootScreenContext value>
          {children}
          <FloatingNavBar routes={rootRoutes} activeName={route.name} />
        </RootScreenContext>
      )}
    >
      {rootRoutes.map(({ name, component }) => (
        <Drawer.Screen key={name} name={name} component={component} />
      ))}
    </Drawer.Navigator>
  );
}

function createLinking(routes, firstName) {
  const linkedRoutes = routes.filter((route) => route.linkPath);
  const screens = Object.fromEntries(linkedRoutes.map((route) => [route.name, route.linkPath]));
  return {
    prefixes: [createURL('/')],
    config: { initialRouteName: firstName, screens: { [firstName]: '', ...screens } },
  };
}

/**
 * The stack of `routes` above a first screen: `guestScreen` when given, and else the drawer.
 * `openingRouteName` is opened above the first screen at the start.
 */
export function AppNavigator({ routes, guestScreen, openingRouteName }) {
  const { isDark, colors } = useTheme();
  const firstName = guestScreen ? 'SignIn' : MAIN_ROUTE;
  const linking = useMemo(() => createLinking(routes, firstName), [routes, firstName]);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const themeColors = { ...baseTheme.colors, background: colors.page, card: colors.surface };
    return { ...baseTheme, colors: themeColors };
  }, [isDark, colors]);
  const initialState = openingRouteName && {
    routes: [{ name: firstName }, { name: openingRouteName }],
  };

  return (
    <RoutesContext value={routes}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        initialState={initialState}
      >
        <Stack.Navigator>
          <Stack.Screen name={firstName} component={guestScreen ?? MainScreen} />
          {routes
            .filter((route) => !route.tab)
            .map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
        </Stack.Navigator>
      </NavigationContainer>
    </RoutesContext>
  );
}
