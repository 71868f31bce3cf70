import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { useTheme } from '../theme';

function StackView({ state, descriptors, navigation }) {
  const { colors } = useTheme();
  const { preventedRoutes } = usePreventRemoveContext();

  function popScreens(route, { nativeEvent }) {
    const action = StackActions.pop(nativeEvent.dismissCount);
    navigation.dispatch({ ...action, source: route.key, target: state.key });
  }

  return (
    <ScreenStack style={styles.stack}>
      {state.routes.map((route, index) => (
        <ScreenStackItem
          key={route.key}
          screenId={route.key}
          aria-hidden={index !== state.index}
          replaceAnimation="push"
          headerConfig={{ hidden: true }}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
          nativeBackButtonDismissalEnabled={false}
          preventNativeDismiss={preventedRoutes[route.key]?.preventRemove}
          onDismissed={(event) => popScreens(route, event)}
          onNativeDismissCancelled={(event) => popScreens(route, event)}
        >
          {descriptors[route.key].render()}
        </ScreenStackItem>
      ))}
    </ScreenStack>
  );
}

function StackNavigator(props) {
  const { NavigationContent, ...viewProps } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <StackView {...viewProps} />
    </NavigationContent>
  );
}

/** A native stack, since the drawer keeps one instance per route and cannot stack detail screens. */
export const createStackNavigator = createNavigatorFactory(StackNavigator);

const styles = StyleSheet.create({
  stack: { flex: 1 },
});
