import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes, type Theme} from './theme';

export const ThemeContext = createContext(themes.light);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Returns a hook that gives the style sheet for the current theme. */
export const createThemedStyles = <T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): (() => T) => {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return () => styleSheets[useTheme().scheme];
};
