import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet `createStyles(colors)`, which is built once per theme. */
export function createStyleHook(createStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, createStyles(theme.colors));
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
