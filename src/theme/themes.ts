import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { colors } from './colors';
import { shadows } from './metrics';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: typeof colors.light;
  shadows: typeof shadows.light;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: colors.light, shadows: shadows.light },
  dark: { scheme: 'dark', colors: colors.dark, shadows: shadows.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once per theme, and returns a hook that selects the current set. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styles = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styles[useTheme().scheme];
  };
}
