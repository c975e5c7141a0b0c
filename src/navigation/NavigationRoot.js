import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ToastOverlay } from '../components/ToastOverlay';
import { SheetHost } from '../components/ui';
import { useAppTheme } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

/** The app's layers from back to front: the screens, `children`, sheets and toasts. */
export function NavigationRoot({ children }) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <SheetHost>
          <RootNavigator />
          {children}
        </SheetHost>
      </NavigationContainer>
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <View style={styles.overlay}>
          <ToastOverlay />
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
});
