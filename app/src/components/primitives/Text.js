import { Text as NativeText, StyleSheet } from 'react-native';
import { atUserSize, createStyles, MAX_TEXT_SCALE, type } from '../../theme';

/** `variant` is a key of the type scale and `tone` a key of the theme's colours. */
export function Text({
  variant = 'body',
  tone = 'text',
  tabular,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...props
}) {
  const tones = useTones();
  const look = [styles[variant], tones[tone], tabular && styles.tabular, style];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={atUserSize(look, maxFontSizeMultiplier)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...type, tabular: { fontVariant: ['tabular-nums'] } });

const useTones = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
