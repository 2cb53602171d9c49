import { mapValues } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './colors';

const themes = mapValues(palettes, (colors, scheme) => ({ colors, scheme }));

/** Holds 'light' or 'dark'. A screen that is always dark provides its own value. */
export const ColorSchemeContext = createContext('light');

export function useTheme() {
  return themes[useContext(ColorSchemeContext)];
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes in the current theme. */
export function createThemedStyles(buildStyles) {
  const sheets = mapValues(palettes, (colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return sheets[useContext(ColorSchemeContext)];
  };
}
