import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { announce } from '../../services/screenReader';
import { atUserSize, createStyles, MAX_TEXT_SCALE, radius, space, useTheme } from '../../theme';
import { Text } from './Text';

export function FieldError({ message }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  return message ? (
    <Text role="alert" variant="note" tone="danger">
      {message}
    </Text>
  ) : null;
}

/** A field's label, outlined box and error, around whatever takes its value. */
export function FieldFrame({ label, error, focused, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>{children}</View>
      <FieldError message={error} />
    </View>
  );
}

/** A labelled input with its error beneath. `accessory` sits inside, at the right. */
export function Field({ label, error, accessory, style, onFocus, onBlur, ...input }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <FieldFrame label={label} error={error} focused={focused} style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={atUserSize([styles.input, input.multiline && styles.lines], MAX_TEXT_SCALE)}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        {...input}
      />
      {accessory}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  lines: { minHeight: 104, maxHeight: 160, paddingVertical: space.md, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.action,
    outlineColor: colors.action,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus, around the accessory too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
