import { Text as NativeText } from 'react-native';
import { type, useTheme } from '../../theme';

const TABULAR = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of the type scale and `tone` a key of the theme's colours. */
export function Text({ variant = 'body', tone = 'text', tabular, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[type[variant], { color: colors[tone] }, tabular && TABULAR, style]}
      {...props}
    />
  );
}
