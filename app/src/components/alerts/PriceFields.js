import { holdsFor } from '@fmd/core/alerts/conditions.js';
import { describeDistance } from '@fmd/core/alerts/standing.js';
import { parseTypedDecimal } from '@fmd/core/decimal.js';
import { formatPercent, formatPrice } from '@fmd/core/prices/format.js';
import { View } from 'react-native';
import { useInstrument } from '../../hooks/useInstruments';
import { useQuote, useWatchQuotes } from '../../hooks/useQuotes';
import { Field, RuledRow, Text } from '../primitives';
import { QuoteBadge } from '../quotes/QuoteBadge';
import { Capsules } from './Capsules';
import { InstrumentChoice, WatchlistChoice } from './SubjectChoices';

const CONDITIONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
  { value: 'pct_move', label: '% move' },
];

function PriceNow({ rule }) {
  const { ric } = rule;
  const instrument = useInstrument(ric);
  useWatchQuotes([ric]);
  const quote = useQuote(ric);
  const typed = { ...rule, threshold: parseTypedDecimal(rule.threshold) };
  const comparable = Boolean(quote) && Number(typed.threshold) > 0;
  const moving = rule.condition === 'pct_move';
  return (
    <View>
      <RuledRow
        label={moving ? 'Move today' : 'Last price'}
        note={comparable ? describeDistance(typed, quote) : null}
        value={moving ? formatPercent(quote?.pctChange) : formatPrice(quote?.last, instrument)}
        last
      >
        <QuoteBadge ric={ric} />
      </RuledRow>
      {comparable && holdsFor(typed, quote) ? (
        <Text role="status" variant="note" tone="delayed">
          This is already true, so the next price will fire it.
        </Text>
      ) : null}
    </View>
  );
}

export function PriceFields({ rule, errors, change }) {
  const moving = rule.condition === 'pct_move';
  return (
    <>
      <InstrumentChoice
        label="Instrument"
        value={rule.ric}
        error={errors.ric?.message}
        onPick={({ ric }) => change({ ric, watchlistId: null })}
      />
      <Capsules
        label="Condition"
        options={CONDITIONS}
        value={rule.condition}
        onChange={(condition) => change({ condition, watchlistId: null })}
      />
      {moving ? (
        <WatchlistChoice
          label="Or anything in a watchlist"
          value={rule.watchlistId}
          onChange={(watchlistId) => change({ watchlistId, ric: watchlistId ? null : rule.ric })}
        />
      ) : null}
      <Field
        label={moving ? 'Threshold, in % either way' : 'Threshold'}
        inputMode="decimal"
        maxLength={37}
        value={rule.threshold ?? ''}
        onChangeText={(threshold) => change({ threshold })}
        error={errors.threshold?.message}
      />
      {rule.ric ? <PriceNow rule={rule} /> : null}
    </>
  );
}
