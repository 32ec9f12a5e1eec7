import { StyleSheet } from 'react-native';
import { MAX_TEXT_SCALE } from './tokens';

const BROWSER_DEFAULT_PX = 16;
const chosenPx = parseFloat(getComputedStyle(document.documentElement).fontSize);
const SCALE = Math.min(MAX_TEXT_SCALE, Math.max(1, chosenPx / BROWSER_DEFAULT_PX));

export const useTextScale = () => SCALE;

/** Sizes in pixels ignore the browser's font size setting, so it is applied here. */
export function atUserSize(style, limit) {
  if (SCALE === 1) return style;
  const scale = Math.min(SCALE, limit);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale }, lineHeight && { lineHeight: lineHeight * scale }];
}
