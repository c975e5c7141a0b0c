import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

/** Importing Paper's `MD3DarkTheme` would bundle the whole library: its Babel plugin omits it. */
export function createPaperTheme({ scheme, colors }) {
  return {
    ...PaperDefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...PaperDefaultTheme.colors,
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
