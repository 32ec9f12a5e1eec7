import { DASH, formatPercent } from '@fmd/core/prices/format.js';
import { View } from 'react-native';
import { createStyles, space, useTextScale } from '../../theme';
import { Panel, Text } from '../primitives';
import { signTone } from '../quotes/tone';
import { formatFigure, unitOf } from './figures';

const HEIGHT = 84;
const MOST_BARS = 8;

/** `Q4 FY2025` as `Q4` over `’25`, and `FY2025` as `’25`. */
const shortLabel = (label) =>
  label.replace(/ ?(FY|TP)\d\d/, (_, kind) => `\n${kind === 'TP' ? kind : ''}’`).trim();

/** The chosen line, oldest first. A per-share line leaves out figures on another share base. */
export function LineBars({ line, periods, scale, currency }) {
  const styles = useStyles();
  const count = Math.round(MOST_BARS / useTextScale());
  const newest = periods.find(({ lines }) => lines[line.key]);
  const { value: latest, growth, shareBase } = newest.lines[line.key];
  const bars = periods
    .slice(0, count)
    .map(({ label, end, lines: { [line.key]: figure } }) => ({
      label,
      end,
      value: figure && figure.shareBase === shareBase ? figure.value : null,
    }))
    .reverse();
  const values = bars.map(({ value }) => Number(value));
  const top = Math.max(0, ...values);
  const pixels = HEIGHT / (top - Math.min(0, ...values) || 1);
  const spoken = bars.map(
    ({ label, value }) => `${label} ${value ? formatFigure(value, line, scale) : DASH}`,
  );

  return (
    <Panel style={styles.panel}>
      <Text role="heading" variant="row" tone="muted">
        {line.label}, {newest.label}
      </Text>
      <View style={styles.headline}>
        <Text variant="title" tone="title" tabular>
          {formatFigure(latest, line, scale)}
        </Text>
        <Text variant="pill" tone="muted" style={styles.unit}>
          {unitOf(line, currency, scale.name)}
        </Text>
        {growth == null ? null : (
          <Text variant="row" tone={signTone(growth)} tabular>
            {formatPercent(growth)}
          </Text>
        )}
      </View>
      <View
        role="img"
        accessible
        aria-label={`${line.label}: ${spoken.join(', ')}`}
        style={styles.plot}
      >
        {bars.map(({ label, end, value }, place) => (
          <View key={end} style={styles.column}>
            <View style={styles.well}>
              {value === null ? null : (
                <View
                  style={[
                    styles.bar,
                    end === newest.end && styles.newest,
                    values[place] < 0 && styles.negative,
                    {
                      height: Math.max(1, Math.abs(values[place]) * pixels),
                      marginTop: (top - Math.max(values[place], 0)) * pixels,
                    },
                  ]}
                />
              )}
            </View>
            <Text variant="caption" tone="muted" style={styles.label}>
              {shortLabel(label)}
            </Text>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { paddingVertical: space.md },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  unit: { flexGrow: 1 },
  plot: { flexDirection: 'row', gap: space.sm, marginTop: space.md },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  well: { height: HEIGHT, width: '100%', maxWidth: 40 },
  bar: { borderRadius: space.xs, backgroundColor: colors.outline },
  newest: { backgroundColor: colors.action },
  negative: { backgroundColor: colors.down },
  label: { textAlign: 'center' },
}));
