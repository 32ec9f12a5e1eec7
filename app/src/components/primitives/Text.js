import { Text as NativeText, StyleSheet } from 'react-native';
import { atUserSize, createStyles, MAX_TEXT_SCALE, type } from '../../theme';

export function useTextLook({
  variant = 'body',
  tone = 'text',
  tabular,
  style,
  limit = MAX_TEXT_SCALE,
}) {
  const tones = useTones();
  return atUserSize([styles[variant], tones[tone], tabular && styles.tabular, style], limit);
}

/** `variant` is a key of the type scale and `tone` a key of the theme's colours. */
export function Text({
  variant,
  tone,
  tabular,
  maxFontSizeMultiplier: limit = MAX_TEXT_SCALE,
  style,
  ...props
}) {
  const look = useTextLook({ variant, tone, tabular, style, limit });
  return <NativeText maxFontSizeMultiplier={limit} style={look} {...props} />;
}

const styles = StyleSheet.create({ ...type, tabular: { fontVariant: ['tabular-nums'] } });

const useTones = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
