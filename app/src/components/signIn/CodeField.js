import { CODE_LENGTH } from '@fmd/core/accounts.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles, radius, space } from '../../theme';
import { FieldError, Text } from '../primitives';

/** A box per character, under one unseen input, so that pasting and autofill work. */
export function CodeField({ label, error, value, onChangeText, onSubmitEditing, ...input }) {
  const styles = useStyles();

  function type(typed) {
    const code = typed.replace(/[^a-z0-9]/gi, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onSubmitEditing();
  }

  return (
    <View style={styles.field}>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, at) => (
          <View
            key={at}
            aria-hidden
            style={[styles.box, at === value.length && styles.next, error && styles.wrong]}
          >
            <Text variant="title" tone="title">
              {value[at]?.toUpperCase()}
            </Text>
          </View>
        ))}
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          caretHidden
          value={value}
          onChangeText={type}
          onSubmitEditing={onSubmitEditing}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { alignItems: 'center', gap: space.sm },
  boxes: { flexDirection: 'row', gap: space.md },
  box: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  next: { borderWidth: 2, borderColor: colors.action },
  wrong: { borderColor: colors.danger },
  // iOS ignores touches on a view that is fully transparent.
  input: { opacity: 0.02, fontSize: 16, color: 'transparent' },
}));
