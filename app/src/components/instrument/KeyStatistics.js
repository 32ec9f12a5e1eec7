import { compareDecimals } from '@fmd/core/decimal.js';
import { MESSAGES } from '@fmd/core/errors.js';
import { DASH } from '@fmd/core/prices/format.js';
import { View } from 'react-native';
import { useDoubt } from '../../hooks/useDoubt';
import { useStatistics } from '../../hooks/useHistory';
import { usePacedQuote } from '../../hooks/usePacedQuote';
import { createStyles, space } from '../../theme';
import { Panel, RuledRow, Text } from '../primitives';
import { QuoteBadge } from '../quotes/QuoteBadge';
import { RangeTrack } from '../quotes/RangeTrack';
import { isValued, statisticsOf } from './statistics';

function Range({ label, ...track }) {
  const styles = useStyles();
  return (
    <View style={styles.range}>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <RangeTrack {...track} />
    </View>
  );
}

function Columns({ figures, tone }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {figures.map(([label, text], place) => (
        <View key={label} accessible style={[styles.column, ALIGNED[place]]}>
          <Text variant="pill" tone="muted">
            {label}
          </Text>
          <Text variant="heading" tone={tone} tabular>
            {text ?? DASH}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A stored extreme, or the day's once that has gone beyond it in `direction`. */
const beyond = (extreme, today, direction) =>
  extreme != null && today != null && compareDecimals(today, extreme) === direction
    ? today
    : extreme;

export function KeyStatistics({ instrument }) {
  const quote = usePacedQuote(instrument.ric);
  const { data: statistics, isError, refetch } = useStatistics(instrument.ric);
  const { columns, rows } = statisticsOf(instrument, quote, statistics);
  const doubtful = useDoubt(instrument.ric);
  const track = { value: quote?.last, instrument, doubtful };
  const today = quote?.dated ? null : quote;
  const failed = isError && !statistics;
  // Closes alone, as of a fund or a fixing, make no day's range.
  const ranged = !isValued(instrument) && !(quote?.dated && quote.low == null);

  return (
    <>
      <Panel>
        {ranged ? <Range label="Day range" low={quote?.low} high={quote?.high} {...track} /> : null}
        <Range
          label="52-week range"
          low={beyond(statistics?.yearLow, today?.low, -1)}
          high={beyond(statistics?.yearHigh, today?.high, 1)}
          {...track}
        />
        {failed ? (
          <RuledRow last label={MESSAGES.unavailable} value="Retry" onPress={() => refetch()} />
        ) : null}
      </Panel>
      {/* The price and its badge have scrolled away by now. */}
      <Panel title="Key statistics" aside={<QuoteBadge ric={instrument.ric} />}>
        {columns.length ? <Columns figures={columns} tone={doubtful ? 'stale' : 'text'} /> : null}
        {rows.map(([label, value], place) => (
          <RuledRow key={label} label={label} value={value} last={place === rows.length - 1} />
        ))}
      </Panel>
    </>
  );
}

const ALIGNED = [
  { alignItems: 'flex-start' },
  { alignItems: 'center' },
  { alignItems: 'flex-end' },
];

const useStyles = createStyles(({ colors }) => ({
  range: { paddingVertical: space.sm, gap: space.xs },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  column: { flexGrow: 1, gap: 2 },
}));
