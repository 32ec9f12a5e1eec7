import { View } from 'react-native';
import { createStyles, space } from '../../theme';
import { Panel, Text } from '../primitives';
import { formatFigure } from './wording';

const HEIGHT = 72;
const MOST_BARS = 12;

/** The chosen line, oldest first. A per-share line stops where the share base changes. */
export function LineBars({ line, periods, scale }) {
  const styles = useStyles();
  const bars = periods
    .slice(0, MOST_BARS)
    .filter(({ shareBase }) => line.kind === 'money' || shareBase === periods[0].shareBase)
    .map(({ label, end, lines }) => ({ label, end, value: lines[line.key]?.value }))
    .reverse();
  const values = bars.map(({ value }) => Number(value ?? 0));
  const top = Math.max(0, ...values);
  const pixels = HEIGHT / (top - Math.min(0, ...values) || 1);
  const caption = ({ label, value }) =>
    `${label}  ${value == null ? '—' : formatFigure(value, line, scale)}`;
  const ends = [...new Set([bars[0], bars.at(-1)])];

  return (
    <Panel title={line.label}>
      <View
        role="img"
        aria-label={`${line.label}: ${ends.map(caption).join(' to ')}`}
        style={styles.plot}
      >
        {values.map((value, index) => (
          <View
            key={bars[index].end}
            style={[
              styles.bar,
              value < 0 && styles.negative,
              { height: Math.abs(value) * pixels, marginTop: (top - Math.max(value, 0)) * pixels },
            ]}
          />
        ))}
      </View>
      <View style={styles.ends}>
        {ends.map((bar) => (
          <Text key={bar.end} variant="pill" tone="muted" tabular>
            {caption(bar)}
          </Text>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { height: HEIGHT, flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  bar: { flex: 1, maxWidth: 44, borderRadius: 3, backgroundColor: colors.action },
  negative: { backgroundColor: colors.down },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
  },
}));
