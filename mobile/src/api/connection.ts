import NetInfo from '@react-native-community/netinfo';
import { healthApi } from '@sekka/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { apiUrl } from './address';

/** "Online" means that our own server answers. Left to itself, NetInfo would ask Google. */
export function watchConnection(): void {
  NetInfo.configure({
    reachabilityUrl: apiUrl + healthApi.live.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status < 500,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means that a check is under way, which changes nothing yet.
      if (isConnected === false) setOnline(false);
      else if (isInternetReachable !== null) setOnline(isInternetReachable);
    }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function recheckConnection(): void {
  void NetInfo.refresh();
}

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
