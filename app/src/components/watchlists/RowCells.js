import { DASH, splitPips } from '@fmd/core/prices/format.js';
import { pipSizeOf } from '@fmd/core/quotes/arithmetic.js';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles, radius, space } from '../../theme';
import { Text } from '../primitives';
import { stateFill, stateTone } from '../quotes/tone';

/** The time of today's price, or the day of an older one. */
export function timeOf(quote) {
  if (!quote?.asOf) return '';
  // A valuation's day is the same in every time zone.
  if (quote.dated) return format(parseISO(quote.asOf.slice(0, 10)), 'd MMM');
  const time = new Date(quote.asOf);
  return isToday(time) ? time.toTimeString().slice(0, 8) : format(time, 'd MMM');
}

function useTint(flash, styles) {
  if (useReducedMotion() || !flash) return null;
  return flash > 0 ? styles.rose : styles.fell;
}

export const Cell = memo(function Cell({ text, variant = 'caption', tone }) {
  return (
    <Text variant={variant} tone={tone} tabular>
      {text}
    </Text>
  );
});

export const Identity = memo(function Identity({ ric, name }) {
  const styles = useStyles();
  return (
    <View style={styles.identity}>
      <Text variant="row" tone="title" numberOfLines={1}>
        {ric}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {name ?? ' '}
      </Text>
    </View>
  );
});

export const Last = memo(function Last({ price, state, flash }) {
  const styles = useStyles();
  const tint = useTint(flash, styles);
  const tone = state.doubtful ? 'stale' : 'text';
  return (
    <Text testID="last" variant="row" tone={tone} tabular style={[styles.last, tint]}>
      {price}
    </Text>
  );
});

const USUAL = new Set(['live', 'polled', 'loading']);

/** The price's state and its time. Any state but the usual ones stands out as a badge. */
export const Stamp = memo(function Stamp({ state, time }) {
  const styles = useStyles();
  if (USUAL.has(state.key)) return <Cell tone="muted" text={`${state.label} ${time}`.trim()} />;
  return (
    <View style={styles.stamp}>
      <Text
        variant="badge"
        tone={stateTone(state)}
        style={[styles.badge, styles[stateFill(state)]]}
      >
        {state.label}
      </Text>
      {time ? <Cell tone="muted" text={time} /> : null}
    </View>
  );
});

export const Figure = memo(function Figure({ label, value, doubtful, last }) {
  const styles = useStyles();
  return (
    <View style={[styles.figure, last && styles.lastFigure]}>
      <Cell tone="muted" text={label} />
      <Cell variant="pill" tone={doubtful ? 'stale' : 'text'} text={value} />
    </View>
  );
});

/** One side of a currency pair, with its pips enlarged. */
export const DealingPrice = memo(function DealingPrice(props) {
  const { label, value, instrument, doubtful, flash } = props;
  const styles = useStyles();
  const tint = useTint(flash, styles);
  const pair = { ...instrument, pipSize: pipSizeOf(instrument) };
  const { figure, pips, fraction } = splitPips(value, pair);
  const tone = doubtful ? 'stale' : 'title';
  return (
    <View style={[styles.side, tint]}>
      <Cell tone="muted" text={label} />
      <Text variant="note" tone={tone} tabular>
        {figure}
        <Text variant="title" tone={tone} tabular>
          {pips}
        </Text>
        {fraction}
      </Text>
    </View>
  );
});

export const Spread = memo(function Spread({ pips }) {
  const styles = useStyles();
  return (
    <View style={styles.spread}>
      <Cell variant="pill" tone="muted" text={pips ? `${pips} pips` : DASH} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  identity: { flex: 1, minWidth: 0 },
  last: { paddingHorizontal: space.xs, marginRight: -space.xs, borderRadius: space.xs },
  rose: { backgroundColor: colors.upTint },
  fell: { backgroundColor: colors.downTint },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  badge: { paddingHorizontal: space.xs, borderRadius: space.xs, overflow: 'hidden' },
  chrome: { backgroundColor: colors.chrome },
  delayedTint: { backgroundColor: colors.delayedTint },
  figure: { minWidth: '30%', flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  lastFigure: { minWidth: 0, marginLeft: 'auto' },
  side: {
    flex: 1,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.panel,
  },
  spread: { minWidth: 52, alignItems: 'center' },
}));
