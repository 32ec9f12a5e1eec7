import { formatCompact, formatPrice } from '@fmd/core/prices/format.js';
import { quoteState } from '@fmd/core/prices/state.js';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useStatistics } from '../../hooks/useHistory';
import { useInstrument } from '../../hooks/useInstruments';
import { useHeldQuote, useWatchQuotes } from '../../hooks/useQuotes';
import { Page } from '../../layout/StackScreen';
import { space, useTheme } from '../../theme';
import { Panel, RuledRow, Text } from '../primitives';
import { LiveChange } from '../quotes/LiveChange';
import { formatAmount, formatDay } from './wording';

function HeadlineFigures({ fundamentals }) {
  const {
    asOf,
    currency,
    commonShares,
    trailingRevenue,
    trailingNetIncome,
    reportedShares,
    sharesAsOf,
  } = fundamentals;
  const { marketValue, valueCurrency, priceEarnings } = useStatistics(commonShares?.[0]).data ?? {};
  const trailing = `12 months to ${formatDay(asOf)}`;
  return (
    <Panel title="Key figures">
      <RuledRow label="Revenue" note={trailing} value={formatAmount(trailingRevenue, currency)} />
      <RuledRow
        label="Net income"
        note={trailing}
        value={formatAmount(trailingNetIncome, currency)}
      />
      <RuledRow
        label="Shares outstanding"
        note={sharesAsOf && `At ${formatDay(sharesAsOf)}`}
        value={formatCompact(reportedShares, 2)}
      />
      <RuledRow
        label="Market value"
        value={marketValue ? `${formatCompact(marketValue, 2)} ${valueCurrency}` : null}
      />
      <RuledRow last label="P/E" value={priceEarnings ?? null} />
    </Panel>
  );
}

function Listing({ instrument, last }) {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const { ric, exchange, currency } = instrument;
  const held = useHeldQuote(ric);
  const listed = useInstrument(ric);
  const { label, doubtful } = quoteState(held);
  return (
    <RuledRow
      label={ric}
      note={`${exchange} · ${currency} · ${label}`}
      last={last}
      onPress={() => navigate('Instrument', { ric })}
    >
      <View style={styles.quote}>
        <Text variant="row" tone={doubtful ? 'stale' : 'text'} tabular>
          {formatPrice(held.quote?.last, listed)}
        </Text>
        <LiveChange ric={ric} />
      </View>
      <ChevronRight size={18} color={colors.muted} />
    </RuledRow>
  );
}

function Listings({ instruments }) {
  useWatchQuotes(instruments.map(({ ric }) => ric));
  return (
    <Panel title="Instruments">
      {instruments.map((instrument, place) => (
        <Listing
          key={instrument.ric}
          instrument={instrument}
          last={place === instruments.length - 1}
        />
      ))}
    </Panel>
  );
}

export function Overview({ company }) {
  const { name, description, sector, country, website, cik, fundamentals, instruments } = company;
  const rows = [
    ['Sector', sector ?? null],
    ['Country', country ?? null],
    ['Website', website || undefined],
    ['SEC CIK', cik || undefined],
  ].filter(([, value]) => value !== undefined);
  return (
    <Page>
      {instruments.length ? <Listings instruments={instruments} /> : null}
      {fundamentals ? <HeadlineFigures fundamentals={fundamentals} /> : null}
      <Panel title={name}>
        {description ? (
          <Text variant="note" style={styles.description}>
            {description}
          </Text>
        ) : null}
        {rows.map(([label, value], place) => (
          <RuledRow key={label} label={label} value={value} last={place === rows.length - 1} />
        ))}
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  description: { paddingBottom: space.sm },
  quote: { alignItems: 'flex-end', gap: 2 },
});
