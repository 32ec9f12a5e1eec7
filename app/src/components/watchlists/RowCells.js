import { compareDecimals } from '@fmd/core/decimal.js';
import { formatChange, formatPercent, splitPips } from '@fmd/core/prices/format.js';
import { pipSizeOf } from '@fmd/core/quotes/arithmetic.js';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles, space } from '../../theme';
import { Text } from '../primitives';
import { stateTone } from '../quotes/tone';

const FLASH_MS = 450;

export function Identity({ ric, instrument }) {
  const styles = useStyles();
  return (
    <View style={styles.identity}>
      <Text variant="row" tone="title" numberOfLines={1}>
        {ric}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {instrument?.name ?? ' '}
      </Text>
    </View>
  );
}

/** 1 or -1 for a moment after a symbol's price rises or falls. A recycled row does not flash. */
function useFlash(ric, price) {
  const [seen, setSeen] = useState({ ric, price, direction: 0 });
  if (seen.ric !== ric || seen.price !== price) {
    const moved = seen.ric === ric && seen.price != null && price != null;
    setSeen({ ric, price, direction: moved ? compareDecimals(price, seen.price) : 0 });
  }
  useEffect(() => {
    if (!seen.direction) return undefined;
    const timer = setTimeout(() => setSeen({ ...seen, direction: 0 }), FLASH_MS);
    return () => clearTimeout(timer);
  }, [seen]);
  return seen.direction;
}

export function Last({ ric, quote, last, state }) {
  const styles = useStyles();
  const still = useReducedMotion() || state.doubtful;
  const flash = useFlash(ric, still ? null : quote?.last);
  return (
    <Text
      variant="row"
      tone={state.doubtful ? 'stale' : 'text'}
      tabular
      style={[styles.last, flash > 0 && styles.rose, flash < 0 && styles.fell]}
    >
      {last}
    </Text>
  );
}

export function Move({ quote, instrument, move, tone, stacked }) {
  const styles = useStyles();
  if (!stacked) {
    return (
      <Text variant="caption" tone={tone} tabular style={styles.strong}>
        {move}
      </Text>
    );
  }
  const change = formatChange(quote, instrument);
  const isYield = instrument?.quoteUnit === 'yield';
  return (
    <View style={styles.stack}>
      <Text variant="row" tone={tone} tabular>
        {isYield ? change : formatPercent(quote?.pctChange)}
      </Text>
      <Text variant="caption" tone={tone} tabular>
        {isYield ? ' ' : change}
      </Text>
    </View>
  );
}

function timeOf({ asOf, dated }) {
  // A valuation's day is the same in every time zone.
  if (dated) return format(parseISO(asOf.slice(0, 10)), 'd MMM');
  const time = new Date(asOf);
  return format(time, isToday(time) ? 'HH:mm:ss' : 'd MMM');
}

/** The price's state and its time. */
export function Stamp({ quote, state, style }) {
  return (
    <Text variant="caption" tone="muted" tabular numberOfLines={1} style={style}>
      <Text variant="caption" tone={state.key === 'live' ? 'muted' : stateTone(state)}>
        {state.label}
      </Text>
      {quote?.asOf ? ` ${timeOf(quote)}` : ''}
    </Text>
  );
}

export function Figure({ label, value }) {
  return (
    <Text variant="pill" tone="muted" tabular numberOfLines={1}>
      {label ? `${label} ` : ''}
      <Text variant="pill">{value}</Text>
    </Text>
  );
}

/** One side of a currency pair, with its pips enlarged. */
export function DealingPrice({ label, value, instrument, state }) {
  const pair = { ...instrument, pipSize: pipSizeOf(instrument) };
  const { figure, pips, fraction } = splitPips(value, pair);
  const tone = state.doubtful ? 'stale' : 'title';
  return (
    <Text variant="note" tone={tone} tabular numberOfLines={1}>
      <Text variant="caption" tone="muted">{`${label} `}</Text>
      {figure}
      <Text variant="title" tone={tone} tabular>
        {pips}
      </Text>
      {fraction}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flex: 1, minWidth: 0 },
  last: { paddingHorizontal: space.xs, marginRight: -space.xs, borderRadius: space.xs },
  rose: { backgroundColor: colors.upTint },
  fell: { backgroundColor: colors.downTint },
  strong: { fontWeight: '600', minWidth: 116, textAlign: 'right' },
  stack: { minWidth: 70, alignItems: 'flex-end' },
}));
