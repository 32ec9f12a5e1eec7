import { formatMove, formatPercent, formatPrice, signOf } from '@fmd/core/prices/format.js';
import { change, pctChange } from '@fmd/core/quotes/arithmetic.js';
import { format, parseISO } from 'date-fns';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { EmptyState, Text } from '../primitives';
import { LinePlot } from './LinePlot';
import { compareInPercent, followQuote } from './points';

const AXIS_TIMES = { '1D': 'HH:mm', '1W': 'd MMM', '1M': 'd MMM', '1Y': 'MMM yy', '5Y': 'MMM yy' };

const moveOf = (close, base) => ({
  change: change(close, base),
  pctChange: pctChange(close, base),
});
const toneOf = (value) => ['down', 'muted', 'up'][signOf(value) + 1];
const show = (time, pattern) => format(parseISO(time), pattern);

/** A range's line under a readout, which follows the finger. `rival` is `{ ric, history }`. */
export function PriceChart({ instrument, range, history, quote, rival }) {
  const { colors } = useTheme();
  const [place, setPlace] = useState(null);
  const { intraday, baseline } = history;
  const others = rival?.history;

  const points = useMemo(() => {
    const own = followQuote(history, quote);
    if (!others) return own;
    return others.intraday === history.intraday ? compareInPercent(own, others.bars) : [];
  }, [history, quote, others]);

  const plot = useMemo(() => {
    const values = (field) => points.map((point) => point[field]);
    const pattern = intraday || range !== '1D' ? AXIS_TIMES[range] : 'd MMM';
    const formatPlace = (at) => (points[at] ? show(points[at].time, pattern) : '');
    if (others) {
      const lines = [
        { values: values('own'), color: colors.action },
        { values: values('other'), color: colors.delayed },
      ];
      return { lines, reference: '0', formatPlace, formatValue: formatPercent };
    }
    const tone = toneOf(change(points.at(-1)?.close, baseline));
    return {
      lines: [{ values: values('close'), color: colors[tone] }],
      reference: range === '1D' ? baseline : null,
      formatPlace,
      formatValue: (value) => formatPrice(String(Number(value.toPrecision(7))), instrument),
    };
  }, [points, others, intraday, range, baseline, colors, instrument]);

  if (others && points.length === 0) {
    return <EmptyState title="No prices in common" note="Try a longer range." />;
  }
  const point = points[place] ?? points.at(-1);
  const move = moveOf(point?.close, baseline);
  const when = point && show(point.time, intraday ? 'd MMM yyyy, HH:mm' : 'd MMM yyyy');
  const label = `${instrument.ric} ${range} chart, ${formatMove(move, instrument)}`;

  return (
    <View style={styles.chart}>
      {point ? (
        <View style={styles.readout}>
          <Text variant="note" tone="muted" tabular>
            {when} · {formatPrice(point.close, instrument)}
          </Text>
          {others ? (
            <Text variant="row" tone="action" tabular>
              {instrument.ric} {formatPercent(point.own)}
              {'   '}
              <Text variant="row" tone="delayed" tabular>
                {rival.ric} {formatPercent(point.other)}
              </Text>
            </Text>
          ) : (
            <Text variant="row" tone={toneOf(move.change)} tabular>
              {formatMove(move, instrument)}
            </Text>
          )}
        </View>
      ) : null}
      <LinePlot {...plot} label={label} onScrub={setPlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, gap: space.xs },
  readout: { alignItems: 'center', gap: 2 },
});
