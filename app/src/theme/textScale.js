import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from './tokens';

/** How much larger than designed text is drawn, for rows whose height is fixed. */
export const useTextScale = () =>
  Math.min(MAX_TEXT_SCALE, Math.max(1, useWindowDimensions().fontScale));

/** The phone applies the user's text size itself. */
export const atUserSize = (style) => style;
