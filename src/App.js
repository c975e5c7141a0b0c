import 'react-native-get-random-values';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { AppearanceProvider } from './components/AppearanceProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { NavigationRoot } from './navigation/NavigationRoot';
import { ServicesContext } from './services/context';
import { createAppStore } from './store';
import { selectIsStarted } from './store/device/slice';
import { clearResponseCache } from './store/queries/responseCache';

/** Waits for the stored settings, so that the first frame has the right theme and language. */
function StartedApp({ onRestart, children }) {
  return (
    useSelector(selectIsStarted) && (
      <AppearanceProvider>
        <ErrorBoundary onRestart={onRestart}>
          <NavigationRoot>{children}</NavigationRoot>
        </ErrorBoundary>
      </AppearanceProvider>
    )
  );
}

/** `services` holds every adapter; an entry point builds it. `children` overlay the screens. */
export function App({ services, children }) {
  const [store, setStore] = useState(() => createAppStore(services));
  useEffect(() => store.start(), [store]);

  // A response that caused a render error would cause it again if it stayed in the cache.
  const restartApp = async () => {
    await clearResponseCache(services.cacheStorage);
    setStore(createAppStore(services));
  };

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <StartedApp onRestart={restartApp}>{children}</StartedApp>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
