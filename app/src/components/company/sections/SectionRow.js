import { View } from 'react-native';
import { createStyles, space } from '../../../theme';
import { Text } from '../../primitives';

/** Grey heads over the rows' two columns. */
export function ColumnHeads({ left, right }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.heads]}>
      <Text variant="pill" tone="muted" style={styles.words}>
        {left}
      </Text>
      <Text variant="pill" tone="muted">
        {right}
      </Text>
    </View>
  );
}

/** A record's name over its `note`, with one `figure` at the right. Read out as one line. */
export function SectionRow({ name, note, figure }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.words}>
        <Text variant="row" tone="title">
          {name}
        </Text>
        {note ? (
          <Text variant="note" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="row" tabular style={styles.figure}>
        {figure ?? '—'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  heads: { paddingBottom: space.sm },
  words: { flex: 1, gap: 2 },
  figure: { maxWidth: '45%', textAlign: 'right' },
}));
