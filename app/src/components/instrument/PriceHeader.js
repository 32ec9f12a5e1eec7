import { formatPrice } from '@fmd/core/prices/format.js';
import { quoteState } from '@fmd/core/prices/state.js';
import { StyleSheet, View } from 'react-native';
import { useHeldQuote } from '../../hooks/useQuotes';
import { space } from '../../theme';
import { Text } from '../primitives';
import { LiveChange } from '../quotes/LiveChange';
import { QuoteBadge } from '../quotes/QuoteBadge';

// ISO's codes for no market and no currency, which an instrument known only from a file has.
const UNSTATED = ['XXXX', 'XXX'];

export function PriceHeader({ instrument }) {
  const { ric, name, exchange, currency } = instrument;
  const held = useHeldQuote(ric);
  const about = [name, ...[exchange, currency].filter((code) => !UNSTATED.includes(code))];
  return (
    <View style={styles.header}>
      <Text variant="note" tone="muted" style={styles.about}>
        {about.join(' · ')}
      </Text>
      <Text tone={quoteState(held).doubtful ? 'stale' : 'title'} tabular style={styles.price}>
        {formatPrice(held.quote?.last, instrument)}
      </Text>
      <View style={styles.move}>
        <LiveChange ric={ric} variant="row" />
        <QuoteBadge ric={ric} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.xs },
  about: { textAlign: 'center' },
  price: { fontSize: 32, fontWeight: '700' },
  move: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
