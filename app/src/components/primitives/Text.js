import { Text as NativeText } from 'react-native';
import { atUserSize, MAX_TEXT_SCALE, type, useTheme } from '../../theme';

const TABULAR = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of the type scale and `tone` a key of the theme's colours. */
export function Text({
  variant = 'body',
  tone = 'text',
  tabular,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const look = [type[variant], { color: colors[tone] }, tabular && TABULAR, style];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={atUserSize(look, maxFontSizeMultiplier)}
      {...props}
    />
  );
}
