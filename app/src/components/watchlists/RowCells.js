import { DASH, splitPips } from '@fmd/core/prices/format.js';
import { pipSizeOf } from '@fmd/core/quotes/arithmetic.js';
import { DAY } from '@fmd/core/time.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStyles, radius, space } from '../../theme';
import { BareText, BareView } from '../primitives';
import { stateFill, stateTone } from '../quotes/tone';

const pad = (part) => String(part).padStart(2, '0');

// Without its year, a price from years ago could pass for last month's.
const dayOf = (day) => format(day, Date.now() - day > 180 * DAY ? 'd MMM yyyy' : 'd MMM');

/** The time of today's price, or the day of an older one. */
export function timeOf(quote) {
  if (!quote?.asOf) return '';
  // A valuation's day is the same in every time zone.
  if (quote.dated) return dayOf(parseISO(quote.asOf.slice(0, 10)));
  const time = new Date(quote.asOf);
  const today = time.getDate() === new Date().getDate() && Date.now() - time < 2 * DAY;
  if (!today) return dayOf(time);
  // This runs at every tick, where a date library's pattern costs more than all the prices.
  return `${pad(time.getHours())}:${pad(time.getMinutes())}:${pad(time.getSeconds())}`;
}

function useTint(flash, styles) {
  if (useReducedMotion() || !flash) return null;
  return flash > 0 ? styles.rose : styles.fell;
}

export const Cell = memo(function Cell({ text, variant = 'caption', tone }) {
  return (
    <BareText variant={variant} tone={tone} tabular>
      {text}
    </BareText>
  );
});

export const Identity = memo(function Identity({ ric, name }) {
  const styles = useStyles();
  return (
    <BareView style={styles.identity}>
      <BareText variant="row" tone="title" numberOfLines={1}>
        {ric}
      </BareText>
      <BareText variant="caption" tone="muted" numberOfLines={1}>
        {name ?? ' '}
      </BareText>
    </BareView>
  );
});

export const Last = memo(function Last({ price, state, flash }) {
  const styles = useStyles();
  const tint = useTint(flash, styles);
  const tone = state.doubtful ? 'stale' : 'text';
  return (
    <BareText testID="last" variant="row" tone={tone} tabular style={[styles.last, tint]}>
      {price}
    </BareText>
  );
});

const USUAL = new Set(['live', 'polled', 'loading']);

/** The price's state and its time. Any state but the usual ones stands out as a badge. */
export const Stamp = memo(function Stamp({ state, time }) {
  const styles = useStyles();
  if (USUAL.has(state.key)) return <Cell tone="muted" text={`${state.label} ${time}`.trim()} />;
  return (
    <BareView style={styles.stamp}>
      <BareText
        variant="badge"
        tone={stateTone(state)}
        style={[styles.badge, styles[stateFill(state)]]}
      >
        {state.label}
      </BareText>
      {time ? <Cell tone="muted" text={time} /> : null}
    </BareView>
  );
});

export const Figure = memo(function Figure({ label, value, doubtful, last }) {
  const styles = useStyles();
  return (
    <BareView style={[styles.figure, last && styles.lastFigure]}>
      <Cell tone="muted" text={label} />
      <Cell variant="pill" tone={doubtful ? 'stale' : 'text'} text={value} />
    </BareView>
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
    <BareView style={[styles.side, tint]}>
      <Cell tone="muted" text={label} />
      <BareText variant="note" tone={tone} tabular>
        {figure}
        <BareText variant="title" tone={tone} tabular>
          {pips}
        </BareText>
        {fraction}
      </BareText>
    </BareView>
  );
});

export const Spread = memo(function Spread({ pips }) {
  const styles = useStyles();
  return (
    <BareView style={styles.spread}>
      <Cell variant="pill" tone="muted" text={pips ? `${pips} pips` : DASH} />
    </BareView>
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
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.panel,
  },
  spread: { minWidth: 52, alignItems: 'center' },
}));
