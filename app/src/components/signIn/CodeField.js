import { CODE_LENGTH } from '@fmd/core/accounts.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles, radius, space } from '../../theme';
import { FieldError, Text } from '../primitives';

/** A box per digit, under one unseen input, so that pasting and autofill work. */
export function CodeField({ label, error, value, onChangeText, ...input }) {
  const styles = useStyles();
  return (
    <>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, at) => (
          <View key={at} aria-hidden style={[styles.box, at === value.length && styles.next]}>
            <Text variant="title">{value[at]}</Text>
          </View>
        ))}
        <TextInput
          aria-label={label}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          value={value}
          onChangeText={(typed) => onChangeText(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...input}
        />
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
  next: { borderWidth: 2, borderColor: colors.action },
  // iOS ignores touches on a view that is fully transparent.
  input: { opacity: 0.02, fontSize: 16, color: 'transparent' },
}));
