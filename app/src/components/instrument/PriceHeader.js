import { formatMove, formatPrice } from '@fmd/core/prices/format.js';
import { quoteState } from '@fmd/core/prices/state.js';
import { isToday } from 'date-fns/isToday';
import { StyleSheet, View } from 'react-native';
import { useHeldQuote } from '../../hooks/useQuotes';
import { useToday } from '../../hooks/useToday';
import { space } from '../../theme';
import { formatTime } from '../charts/axes';
import { Text } from '../primitives';
import { QuoteBadge } from '../quotes/QuoteBadge';
import { moveTone } from '../quotes/tone';

// ISO's codes for no market and no currency, which an instrument known only from a file has.
const UNSTATED = ['XXXX', 'XXX'];

function timeOf({ asOf, dated }) {
  if (dated) return formatTime(asOf.slice(0, 10), 'd MMM yyyy');
  return formatTime(asOf, isToday(Date.parse(asOf)) ? 'HH:mm:ss' : 'd MMM, HH:mm');
}

export function PriceHeader({ instrument }) {
  const { ric, name, exchange, currency } = instrument;
  const held = useHeldQuote(ric);
  useToday();
  const { quote } = held;
  const about = [name, exchange, currency].filter((text) => ![ric, ...UNSTATED].includes(text));
  return (
    <View style={styles.header}>
      {about.length ? (
        <Text variant="note" tone="muted" style={styles.about}>
          {about.join(' · ')}
        </Text>
      ) : null}
      <Text
        tone={quoteState(held).doubtful ? 'stale' : 'title'}
        tabular
        maxFontSizeMultiplier={1.3}
        style={styles.price}
      >
        {formatPrice(quote?.last, instrument)}
      </Text>
      <Text variant="heading" tone={moveTone(held)} tabular>
        {formatMove(quote, instrument)}
      </Text>
      <View style={styles.line}>
        <QuoteBadge ric={ric} />
        {quote?.asOf ? (
          <Text variant="pill" tone="muted" tabular>
            {timeOf(quote)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2 },
  about: { textAlign: 'center' },
  price: { fontSize: 34, fontWeight: '700' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xs },
});
