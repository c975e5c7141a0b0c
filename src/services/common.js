import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import { createApiClient } from '../api/client';

function createDeviceMonitor(apiUrl) {
  // Without this, NetInfo probes a third-party host on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    // A 5xx reply means that the server is failing, not that the device is offline.
    reachabilityTest: async ({ status }) => status === 204 || status >= 500,
  });
  return {
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    subscribeToForeground(listener) {
      const reportState = state => listener(state !== 'background');
      const subscription = AppState.addEventListener('change', reportState);
      reportState(AppState.currentState);
      return () => subscription.remove();
    },
  };
}

/** The services that work unchanged in the release, the debug build and the preview. */
export function createCommonServices(apiUrl) {
  return {
    apiUrl,
    api: createApiClient(apiUrl),
    // Separate databases: a damaged cache cannot affect the user's own data.
    storage: createAsyncStorage('naklen-state'),
    cacheStorage: createAsyncStorage('naklen-cache'),
    deviceMonitor: createDeviceMonitor(apiUrl),
    openSocket: path => new WebSocket(apiUrl.replace(/^http/, 'ws') + path),
    openUrl: url => Linking.openURL(url),
  };
}
