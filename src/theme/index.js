import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import tokens from './tokens.json';

export const {fontSize, illustration, minimumTouchTarget, radius} = tokens;

export const PALETTE_KEYS = Object.keys(tokens.palette);
export const GUTTER = 16;
export const CONTENT_MAX_WIDTH = 700;

/** Text in a bar can neither wrap nor scroll, so it scales less than other text. */
export const BAR_MAX_FONT_SCALE = 1.3;

/** Limits content to a readable width on tablets and centres it. */
export const contentColumn = {
  width: '100%',
  maxWidth: CONTENT_MAX_WIDTH,
  alignSelf: 'center',
};

/** Centres content in an area large enough for a thumb. */
export const touchTarget = {
  minWidth: minimumTouchTarget,
  minHeight: minimumTouchTarget,
  alignItems: 'center',
  justifyContent: 'center',
};

function createTheme(scheme) {
  const paletteEntries = Object.entries(tokens.palette).map(([key, entry]) => [
    key,
    {solid: entry.solid, tint: entry[`${scheme}Tint`]},
  ]);
  return {
    scheme,
    isDark: scheme === 'dark',
    colors: tokens[scheme],
    palette: Object.fromEntries(paletteEntries),
  };
}

export const THEMES = {light: createTheme('light'), dark: createTheme('dark')};

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(theme)` for the current theme. */
export function createStyles(getStyles) {
  const styleSheets = {};
  return function useStyles() {
    const theme = useTheme();
    styleSheets[theme.scheme] ??= StyleSheet.create(getStyles(theme));
    return styleSheets[theme.scheme];
  };
}
