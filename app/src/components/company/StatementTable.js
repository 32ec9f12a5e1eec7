import { formatPercent } from '@fmd/core/prices/format.js';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyles, space } from '../../theme';
import { Text, Touchable } from '../primitives';
import { formatDay, formatExact, formatFigure } from './wording';

const ROW_HEIGHT = 48;
const MARGIN_HEIGHT = 30;

function Figure({ line, period, scale, style, onOpen }) {
  const figure = period.lines[line.key];
  if (!figure) {
    return (
      <View style={style}>
        <Text tone="muted">—</Text>
      </View>
    );
  }
  const text = formatFigure(figure.value, line, scale);
  const marks = [figure.derived && 'Derived', figure.restated && 'Restated'].filter(Boolean);
  const growth = figure.growth == null ? ' ' : formatPercent(figure.growth);
  return (
    <Touchable
      aria-label={[line.label, period.label, text, ...marks].join(', ')}
      onPress={() => onOpen({ line, period })}
      style={style}
    >
      <Text variant={line.total ? 'row' : 'note'} tabular numberOfLines={1}>
        <Text variant="badge" tone="delayed">
          {marks.map((mark) => `${mark[0]} `)}
        </Text>
        {text}
      </Text>
      <Text variant="caption" tone="muted" tabular numberOfLines={1}>
        {growth}
      </Text>
    </Touchable>
  );
}

/** Labels stay put while the periods scroll, so every row has a set height that grows with the text. */
export function StatementTable({ lines, periods, scale, currency, charted, onChart, onOpen }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const row = [styles.row, { height: ROW_HEIGHT * Math.max(fontScale, 1) }];
  const marginRow = [styles.row, { height: MARGIN_HEIGHT * fontScale }];
  const lineRow = (line) => [row, line === charted && styles.charted];

  return (
    <View style={styles.table}>
      <View style={styles.labels}>
        <View style={row}>
          <Text variant="pill" tone="muted">{`${currency} ${scale.name}`}</Text>
        </View>
        {lines.map((line) => (
          <View key={line.key}>
            <Touchable
              aria-label={`Chart ${line.label}`}
              onPress={() => onChart(line.key)}
              style={lineRow(line)}
            >
              <Text variant={line.total ? 'row' : 'note'} numberOfLines={2}>
                {line.label}
              </Text>
            </Touchable>
            {line.margin ? (
              <View style={marginRow}>
                <Text variant="pill" tone="muted" numberOfLines={1}>
                  {line.margin}
                </Text>
              </View>
            ) : null}
          </View>
        ))}
      </View>
      <ScrollView horizontal>
        {periods.map((period) => (
          <View key={period.end} style={styles.column}>
            <View style={[row, styles.figure]}>
              <Text variant="row" tone="title">
                {period.label}
              </Text>
              <Text variant="caption" tone="muted">
                {formatDay(period.end)}
              </Text>
            </View>
            {lines.map((line) => {
              const margin = period.lines[line.key]?.margin;
              return (
                <View key={line.key}>
                  <Figure
                    line={line}
                    period={period}
                    scale={scale}
                    style={[lineRow(line), styles.figure]}
                    onOpen={onOpen}
                  />
                  {line.margin ? (
                    <View style={[marginRow, styles.figure]}>
                      <Text variant="pill" tone="muted" tabular>
                        {margin ? `${formatExact(margin)}%` : '—'}
                      </Text>
                    </View>
                  ) : null}
                </View>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { flexDirection: 'row' },
  labels: { width: '38%', maxWidth: 220, borderRightWidth: 1, borderColor: colors.line },
  column: { minWidth: 92 },
  row: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  figure: { alignItems: 'flex-end' },
  charted: { backgroundColor: colors.panel },
}));
