import { useNavigation, useRoute } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

/** Name of the stack route that holds the drawer and its root screens. */
export const MAIN_ROUTE = 'Main';
export const NAV_BAR_HEIGHT = 60;
export const NAV_BAR_CLEARANCE = 96;

/**
 * The routes that the current user may open. A feature declares each as:
 * - `name`, `component`, `titleKey`;
 * - `roles`: who gets it, by default every signed-in user; `isPublic`: guests get it too;
 * - `tab: { order, labelKey, useBadgeCount }`: a root screen with an item in the navigation bar;
 * - `section`, `order`, `icon`, `hue`, `descriptionKey`: a row in that section's hub and the drawer;
 * - `needsConnection`, `isPaid`: its badge, and the offline banner of its page;
 * - `linkPath`: its deep link.
 */
export const RoutesContext = createContext([]);

export const RootScreenContext = createContext(false);

export function useRoutes() {
  return use(RoutesContext);
}

export function useIsRootScreen() {
  return use(RootScreenContext);
}

export function useCurrentRoute() {
  const { name } = useRoute();
  // A screen renders once more after a change of role has removed its route.
  return useRoutes().find((route) => route.name === name) ?? { titleKey: 'app.name' };
}

export function useSectionRoutes(section) {
  return useRoutes()
    .filter((route) => route.section === section)
    .sort((first, second) => first.order - second.order);
}

/** Returns the routes of `features` for `role`, or for a guest when `role` is null. */
export function selectRoutes(features, role) {
  const routes = features.flatMap((feature) => feature.routes);
  // A guest has no drawer, so every public screen is a plain stack screen.
  if (!role) return routes.filter((route) => route.isPublic).map(({ tab, ...route }) => route);
  return routes.filter((route) => route.roles?.includes(role) ?? true);
}

export function navigateToRoute(navigation, route, params) {
  if (route.tab) navigation.navigate(MAIN_ROUTE, { screen: route.name, params }, { pop: true });
  else navigation.navigate(route.name, params);
}

/** Returns `openRoute(name, params)`, which reaches root screens and detail screens alike. */
export function useOpenRoute() {
  const navigation = useNavigation();
  const routes = useRoutes();
  return useCallback(
    (name, params) => {
      const route = routes.find((candidate) => candidate.name === name);
      if (!route) throw new Error(`Route ${name} is not registered for this user`);
      navigateToRoute(navigation, route, params);
    },
    [navigation, routes],
  );
}
