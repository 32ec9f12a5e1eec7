import { compareDecimals } from '@fmd/core/decimal.js';
import { StyleSheet, View } from 'react-native';
import { useStatistics } from '../../hooks/useHistory';
import { useQuote } from '../../hooks/useQuotes';
import { space } from '../../theme';
import { Panel, RuledRow, Text } from '../primitives';
import { RangeTrack } from '../quotes/RangeTrack';
import { statisticRows } from './statistics';

function Range({ label, ...track }) {
  return (
    <View style={styles.range}>
      <Text variant="row" tone="muted">
        {label}
      </Text>
      <RangeTrack {...track} />
    </View>
  );
}

/** A stored extreme, or the last price once that has gone beyond it in `direction`. */
const beyond = (extreme, last, direction) =>
  extreme != null && last != null && compareDecimals(last, extreme) === direction ? last : extreme;

export function KeyStatistics({ instrument }) {
  const quote = useQuote(instrument.ric);
  const statistics = useStatistics(instrument.ric).data;
  const rows = statisticRows(instrument, quote, statistics);
  const track = { value: quote?.last, instrument };
  const regular = quote?.marketState === 'open' ? quote.last : null;

  return (
    <>
      <Panel>
        {quote?.low != null && quote.low !== quote.high ? (
          <Range label="Day range" low={quote.low} high={quote.high} {...track} />
        ) : null}
        <Range
          label="52-week range"
          low={beyond(statistics?.yearLow, regular, -1)}
          high={beyond(statistics?.yearHigh, regular, 1)}
          {...track}
        />
      </Panel>
      <Panel title="Key statistics">
        {rows.map(([label, value], place) => (
          <RuledRow key={label} label={label} value={value} last={place === rows.length - 1} />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ range: { paddingVertical: space.sm, gap: space.xs } });
