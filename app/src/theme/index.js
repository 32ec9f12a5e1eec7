import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { themes } from './tokens';

export { atUserSize, useTextScale } from './textScale';
export { MAX_TEXT_SCALE, radius, READING_WIDTH, space, TOUCH, type } from './tokens';

// One listener serves the whole app: on the web, useColorScheme subscribes anew at every render.
const useScheme = create(() => ({ choice: 'system', system: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ system: colorScheme }));

const themeOf = ({ choice, system }) => themes[choice] ?? themes[system] ?? themes.light;

export const chooseTheme = (choice) => useScheme.setState({ choice });

export const useTheme = () => useScheme(themeOf);

/** Gives a hook for styles that depend on the theme. Each theme's sheet is made once. */
export function createStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
