import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Tells React Query when the app is online and in the foreground. NetInfo's default reachability URL
 * is a Google host.
 */
export function monitorConnection(reachabilityUrl) {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  NetInfo.configure({
    reachabilityUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
}

const subscribeToConnection = (listener) => onlineManager.subscribe(listener);

export function getIsOnline() {
  return onlineManager.isOnline();
}

export function useIsOnline() {
  return useSyncExternalStore(subscribeToConnection, getIsOnline);
}
