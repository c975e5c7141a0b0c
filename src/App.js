import 'react-native-get-random-values';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { createI18n, resolveLanguage } from './i18n';
import { navigationRef } from './navigation/navigationRef';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/context';
import { createAppStore } from './store';
import { selectIsStarted } from './store/device/slice';
import { selectSettings } from './store/records/selectors';
import { AppThemeContext, themes } from './theme';
import { createNavigationTheme, createPaperTheme } from './theme/libraryThemes';

function ThemedApp({ children }) {
  const settings = useSelector(selectSettings);
  const systemScheme = useColorScheme();
  const theme = themes[settings.theme] ?? themes[systemScheme] ?? themes.light;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const i18n = useMemo(
    () => createI18n(resolveLanguage(settings.language)),
    [settings.language],
  );

  return (
    <AppThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={paperTheme}>
          <StatusBar
            barStyle={
              theme.scheme === 'dark' ? 'light-content' : 'dark-content'
            }
          />
          <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
          >
            <BottomSheetModalProvider>
              <RootNavigator />
              {children}
            </BottomSheetModalProvider>
          </NavigationContainer>
          <ToastHost />
        </PaperProvider>
      </I18nextProvider>
    </AppThemeContext>
  );
}

/** Waits for the stored settings, so that the first frame has the right theme and language. */
function StartedApp(props) {
  return useSelector(selectIsStarted) ? <ThemedApp {...props} /> : null;
}

/** `services` holds every adapter; an entry point builds it. `children` overlay the screens. */
export function App({ services, children }) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => store.start(), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <StartedApp>{children}</StartedApp>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
