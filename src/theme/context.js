import mapValues from 'lodash/mapValues';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './palettes';

export const themes = mapValues(palettes, (colors, scheme) => ({
  scheme,
  colors,
}));

export const AppThemeContext = createContext(themes.light);

/** Returns `{ scheme, colors }`. */
export const useAppTheme = () => useContext(AppThemeContext);

/** Returns a hook that gives the style sheet `createStyles(colors)` for the current theme. */
export function createStylesHook(createStyles) {
  const styleSheets = mapValues(palettes, colors =>
    StyleSheet.create(createStyles(colors)),
  );
  return function useStyles() {
    return styleSheets[useAppTheme().scheme];
  };
}
