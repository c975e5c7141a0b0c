import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { createI18n, resolveLanguage } from '../i18n';
import { useServices } from '../services/context';
import { selectSettings } from '../store/records/selectors';
import { AppThemeContext, themes } from '../theme';
import { createPaperTheme } from '../theme/libraryThemes';

/** Applies the theme and language settings to `children` and to the system's own controls. */
export function AppearanceProvider({ children }) {
  const { systemUi } = useServices();
  const settings = useSelector(selectSettings);
  const systemScheme = useColorScheme();
  const chosenTheme = themes[settings.theme];
  const theme = chosenTheme ?? themes[systemScheme] ?? themes.light;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const i18n = useMemo(
    () => createI18n(resolveLanguage(settings.language)),
    [settings.language],
  );

  useEffect(() => {
    systemUi.setColorScheme(chosenTheme?.scheme);
  }, [systemUi, chosenTheme]);

  const backgroundColor = theme.colors.background;
  return (
    <AppThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={paperTheme}>
          <StatusBar
            barStyle={
              theme.scheme === 'dark' ? 'light-content' : 'dark-content'
            }
          />
          {/* Opaque, because the launch screen stays behind it. */}
          <View style={[styles.background, { backgroundColor }]}>
            {children}
          </View>
        </ThemeProvider>
      </I18nextProvider>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
