import {
  formatChange,
  formatCompact,
  formatMove,
  formatPercent,
  formatPrice,
} from '@fmd/core/prices/format.js';
import { quoteState } from '@fmd/core/prices/state.js';
import { spreadInPips } from '@fmd/core/quotes/arithmetic.js';
import { memo } from 'react';
import { createStyles, radius, space, TOUCH, useTextScale } from '../../theme';
import { BareView } from '../primitives';
import { RangeTrack } from '../quotes/RangeTrack';
import { moveTone } from '../quotes/tone';
import { Cell, DealingPrice, Figure, Identity, Last, Spread, Stamp, timeOf } from './RowCells';
import { Sparkline } from './Sparkline';

const HEIGHTS = { compact: TOUCH, detailed: 100, fx: 124 };
const YIELD = { quoteUnit: 'yield', decimals: 3 };
const LOADING = { quote: null, absence: 'loading' };
const UNAVAILABLE = { quote: null, absence: 'unavailable' };

export const useRowHeight = (viewMode) => Math.ceil(HEIGHTS[viewMode] * useTextScale());

function Compact({ ric, instrument, quote, state, tone, flash }) {
  const styles = useStyles();
  const change = formatChange(quote, instrument);
  const isYield = instrument?.quoteUnit === 'yield';
  return (
    <BareView style={styles.compact}>
      <Identity ric={ric} name={instrument?.name} />
      <BareView style={styles.figures}>
        <Last price={formatPrice(quote?.last, instrument)} state={state} flash={flash} />
        <Stamp state={state} time={timeOf(quote)} />
      </BareView>
      <BareView style={styles.move}>
        <Cell variant="row" tone={tone} text={isYield ? change : formatPercent(quote?.pctChange)} />
        <Cell tone={tone} text={isYield || quote?.change == null ? ' ' : change} />
      </BareView>
    </BareView>
  );
}

function Card({ row, middle, flash, children }) {
  const styles = useStyles();
  const { ric, instrument, quote, state, tone } = row;
  return (
    <BareView style={styles.card}>
      <BareView style={styles.line}>
        <Identity ric={ric} name={instrument?.name} />
        {middle}
        <BareView style={styles.headline}>
          <Last price={formatPrice(quote?.last, instrument)} state={state} flash={flash} />
          <Cell variant="pill" tone={tone} text={formatMove(quote, instrument)} />
        </BareView>
      </BareView>
      <BareView style={styles.details}>{children}</BareView>
      <BareView style={styles.line}>
        {quote?.high != null && !quote.dated ? (
          <RangeTrack
            low={quote.low}
            high={quote.high}
            value={quote.last}
            instrument={instrument}
            doubtful={state.doubtful}
            style={styles.range}
          />
        ) : null}
        <BareView style={styles.stamp}>
          <Stamp state={state} time={timeOf(quote)} />
        </BareView>
      </BareView>
    </BareView>
  );
}

/** The figures that an instrument has: an index has no bid, and a bond a yield for its volume. */
function figuresOf(quote, instrument) {
  if (!quote) return [];
  const price = (label, field) => [label, formatPrice(quote[field], instrument)];
  const previous = price('Prev', 'previousClose');
  if (quote.dated) return [previous, ['Currency', instrument.currency]];
  const sided = (quote.bid ?? quote.ask) != null;
  const first = sided
    ? [price('Bid', 'bid'), price('Ask', 'ask')]
    : [price('Open', 'open'), previous];
  if (quote.yield != null) return [...first, ['Yld', formatPrice(quote.yield, YIELD)]];
  if (quote.volume != null) return [...first, ['Vol', formatCompact(quote.volume)]];
  return sided ? [...first, previous] : first;
}

function Detailed(row) {
  const { instrument, quote, state, tone, flash, sparkline } = row;
  const line = quote && !quote.dated && (
    <Sparkline prices={sparkline} base={quote.previousClose} tone={tone} />
  );
  const figures = figuresOf(quote, instrument);
  return (
    <Card row={row} middle={line} flash={flash}>
      {figures.map(([label, value], index) => (
        <Figure
          key={label}
          label={label}
          value={value}
          doubtful={state.doubtful}
          last={index === 2}
        />
      ))}
    </Card>
  );
}

function Fx(row) {
  const { instrument, quote, state, flash } = row;
  if (instrument?.assetClass !== 'fx') return <Detailed {...row} />;
  const side = { instrument, doubtful: state.doubtful, flash };
  return (
    <Card row={row} flash={0}>
      <DealingPrice label="Bid" value={quote?.bid} {...side} />
      <Spread pips={spreadInPips(quote?.bid, quote?.ask, instrument)} />
      <DealingPrice label="Ask" value={quote?.ask} {...side} />
    </Card>
  );
}

const VIEWS = { compact: Compact, detailed: Detailed, fx: Fx };

/** What a row shows of `held`, its entry in the quote store. Cells redraw only when they differ. */
export const QuoteRow = memo(function QuoteRow({ ric, held, viewMode, instrument, sparkline }) {
  // A price waits for its instrument, without which pence could read as pounds.
  const waiting = held.freshness === 'old' ? UNAVAILABLE : LOADING;
  const shown = instrument || !held.quote ? held : waiting;
  const state = quoteState(shown);
  const Layout = VIEWS[viewMode];
  return (
    <Layout
      ric={ric}
      instrument={instrument}
      sparkline={sparkline}
      quote={shown.quote}
      state={state}
      tone={moveTone(shown)}
      flash={state.doubtful ? 0 : held.flash}
    />
  );
});

const FACE = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  left: space.md,
  right: space.md,
  // Tells a browser that a new price moves nothing outside its row.
  contain: 'size layout',
  // A touch must land on the row's frame: a browser loses one whose own element is redrawn away.
  pointerEvents: 'none',
};
const LINE = { flexDirection: 'row', alignItems: 'center', gap: space.sm };

const useStyles = createStyles(({ colors }) => ({
  compact: { ...FACE, ...LINE, borderBottomWidth: 1, borderColor: colors.line },
  card: {
    ...FACE,
    justifyContent: 'space-between',
    marginVertical: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  line: LINE,
  details: { ...LINE, flexWrap: 'wrap', rowGap: 0 },
  figures: { alignItems: 'flex-end' },
  move: { minWidth: 68, alignItems: 'flex-end' },
  headline: { minWidth: '38%', alignItems: 'flex-end' },
  range: { flex: 1 },
  stamp: { minWidth: 84, marginLeft: 'auto', alignItems: 'flex-end' },
}));
