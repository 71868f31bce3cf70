import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Makes NetInfo the source of the online state. Its default reachability URL is a Google host. */
export function monitorConnection(reachabilityUrl) {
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
