import { StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { themes } from './tokens';

export { atUserSize, useTextScale } from './textScale';
export { MAX_TEXT_SCALE, radius, READING_WIDTH, space, TOUCH, type } from './tokens';

const useChoice = create(() => ({ choice: 'system' }));

export const chooseTheme = (choice) => useChoice.setState({ choice });

export function useTheme() {
  const system = useColorScheme();
  const choice = useChoice((state) => state.choice);
  return themes[choice] ?? themes[system] ?? themes.light;
}

/** Gives a hook for styles that depend on the theme. Each theme's sheet is made once. */
export function createStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
