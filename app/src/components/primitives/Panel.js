import { View } from 'react-native';
import { createStyles, radius, space, TOUCH, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `aside` stands at the right of the title. */
export function Panel({ title, icon: Icon, aside, style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, style]}>
      {title ? (
        <View style={styles.head}>
          {Icon ? (
            <View style={styles.disc}>
              <Icon size={16} color={colors.onAction} />
            </View>
          ) : null}
          <Text role="heading" variant="heading" tone="title" style={styles.title}>
            {title}
          </Text>
          {aside}
        </View>
      ) : null}
      {children}
    </View>
  );
}

/** A label, with an optional `note` under it, and a `value` or children at the right. */
export function RuledRow({ label, note, value, last, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Row = onPress ? Touchable : View;
  return (
    <Row onPress={onPress} style={[styles.row, !last && styles.ruled, style]} {...props}>
      <View style={styles.words}>
        <Text variant="row" tone={value === undefined ? 'text' : 'muted'}>
          {label}
        </Text>
        {note ? (
          <Text variant="note" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {value === undefined ? null : (
        <Text variant="row" tabular style={styles.value}>
          {value ?? '—'}
        </Text>
      )}
      {children}
    </Row>
  );
}

export function Tag({ label, tone = 'onAction', fill = 'action', style, ...text }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[fill], style]}>
      <Text variant="badge" tone={tone} {...text}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.panel,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  disc: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.action },
  title: { flex: 1 },
  row: {
    minHeight: TOUCH,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '65%', textAlign: 'right' },
  tag: { borderRadius: radius.pill, paddingHorizontal: 6, paddingVertical: 2 },
  action: { backgroundColor: colors.action },
  chrome: { backgroundColor: colors.chrome },
  danger: { backgroundColor: colors.danger },
  delayedTint: { backgroundColor: colors.delayedTint },
}));
