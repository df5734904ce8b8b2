import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { ThemeContext } from '../providers/contexts';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that selects the light or the dark style sheet. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
