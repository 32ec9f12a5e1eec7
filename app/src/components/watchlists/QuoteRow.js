import { formatCompact, formatMove, formatPrice } from '@fmd/core/prices/format.js';
import { quoteState } from '@fmd/core/prices/state.js';
import { spreadInPips } from '@fmd/core/quotes/arithmetic.js';
import { memo } from 'react';
import { View } from 'react-native';
import { useHeldQuote } from '../../hooks/useQuotes';
import { createStyles, radius, space } from '../../theme';
import { Touchable } from '../primitives';
import { RangeTrack } from '../quotes/RangeTrack';
import { moveTone } from '../quotes/tone';
import { DealingPrice, Figure, Identity, Last, Move, Stamp } from './RowCells';
import { Sparkline } from './Sparkline';

export const ROW_HEIGHTS = { compact: 46, detailed: 108, fx: 108 };

const ACTIONS = [
  { name: 'activate' },
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
  { name: 'remove', label: 'Remove from list' },
];

// Browsers have no custom screen-reader actions, so the keyboard offers the same ones.
function actionOfKey({ key, altKey }) {
  return altKey ? { ArrowUp: 'up', ArrowDown: 'down' }[key] : { Delete: 'remove' }[key];
}

function Compact(row) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.ruled]}>
      <Identity {...row} />
      <View style={styles.figures}>
        <Last {...row} />
        <Stamp {...row} />
      </View>
      <Move {...row} stacked />
    </View>
  );
}

function Card({ row, middle, children }) {
  const styles = useStyles();
  const { quote, instrument } = row;
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <Identity {...row} />
        {middle}
        <View style={styles.figures}>
          <Last {...row} />
          <Move {...row} />
        </View>
      </View>
      <View style={[styles.line, styles.spread]}>{children}</View>
      <View style={styles.line}>
        {!quote?.dated && (
          <RangeTrack
            low={quote?.low}
            high={quote?.high}
            value={quote?.last}
            instrument={instrument}
            style={styles.range}
          />
        )}
        <Stamp {...row} style={styles.stamp} />
      </View>
    </View>
  );
}

function Detailed(row) {
  const { quote, instrument, sparkline, tone } = row;
  if (quote?.dated) {
    return (
      <Card row={row}>
        <Figure label="Previous" value={formatPrice(quote.previousClose, instrument)} />
        <Figure label="Currency" value={instrument.currency} />
      </Card>
    );
  }
  return (
    <Card row={row} middle={<Sparkline prices={sparkline} tone={tone} />}>
      <Figure label="Bid" value={formatPrice(quote?.bid, instrument)} />
      <Figure label="Ask" value={formatPrice(quote?.ask, instrument)} />
      <Figure label="Vol" value={formatCompact(quote?.volume)} />
    </Card>
  );
}

function Fx(row) {
  const { quote, instrument } = row;
  if (instrument?.assetClass !== 'fx') return <Detailed {...row} />;
  const spread = spreadInPips(quote?.bid, quote?.ask, instrument);
  return (
    <Card row={row}>
      <DealingPrice label="Bid" value={quote?.bid} {...row} />
      <Figure value={spread ? `${spread} pips` : 'No spread'} />
      <DealingPrice label="Ask" value={quote?.ask} {...row} />
    </Card>
  );
}

const VIEWS = { compact: Compact, detailed: Detailed, fx: Fx };

export const QuoteRow = memo(function QuoteRow(props) {
  const { ric, index, viewMode, instrument, sparkline, onAction } = props;
  const styles = useStyles();
  const held = useHeldQuote(ric);
  // A price waits for its instrument, without which pence could read as pounds.
  const quote = instrument ? held.quote : null;
  const state = quoteState({ ...held, quote });
  const row = { ric, quote, instrument, sparkline, state, tone: moveTone(held) };
  row.last = formatPrice(quote?.last, instrument);
  row.move = formatMove(quote, instrument);
  const Layout = VIEWS[viewMode];
  return (
    <Touchable
      testID={`row:${ric}`}
      aria-label={[ric, instrument?.name, row.last, row.move, state.label]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, ric, index)}
      onKeyDown={({ nativeEvent }) => onAction(actionOfKey(nativeEvent), ric, index)}
      onPress={() => onAction('activate', ric, index)}
      style={styles.row}
    >
      <Layout {...row} />
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, paddingHorizontal: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ruled: { flex: 1, borderBottomWidth: 1, borderColor: colors.line },
  spread: { justifyContent: 'space-between' },
  figures: { alignItems: 'flex-end' },
  range: { flex: 1 },
  stamp: { minWidth: 84, marginLeft: 'auto', textAlign: 'right' },
  card: {
    flex: 1,
    justifyContent: 'space-between',
    marginVertical: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
}));
