import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { fonts } from './typography';

export function createPaperTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fonts.semibold,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.accentForeground,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceRaised,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSubdued,
      outline: colors.border,
      error: colors.danger,
    },
  };
}

export function createNavigationTheme({ scheme, colors }) {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.live,
    },
  };
}
