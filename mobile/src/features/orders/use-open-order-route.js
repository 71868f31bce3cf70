import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns `openOrderRoute(name)`. An order and its chat link to each other, so it goes back when it can. */
export function useOpenOrderRoute(orderId) {
  const navigation = useNavigation();
  return (name) => {
    const previousRoute = navigation.getState().routes.at(-2);
    const isPrevious = previousRoute.name === name && previousRoute.params.orderId === orderId;
    navigation.dispatch(isPrevious ? StackActions.pop() : StackActions.push(name, { orderId }));
  };
}
