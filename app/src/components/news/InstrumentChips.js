import { formatPrice } from '@fmd/core/prices/format.js';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useInstruments } from '../../hooks/useInstruments';
import { useQuote, useWatchQuotes } from '../../hooks/useQuotes';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';
import { LiveChange } from '../quotes/LiveChange';
import { QuoteBadge } from '../quotes/QuoteBadge';

const MAX_CHIPS = 20;

function Price({ instrument }) {
  const styles = useStyles();
  const quote = useQuote(instrument.ric);
  return (
    <View style={styles.line}>
      <Text variant="row" tabular>
        {formatPrice(quote?.last, instrument)}
      </Text>
      <LiveChange ric={instrument.ric} />
    </View>
  );
}

/** A source may send a code that is no instrument here, and that chip has no price. */
function Chip({ ric, instrument }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <Touchable onPress={() => navigate('Instrument', { ric })} style={styles.chip}>
      <View style={styles.line}>
        <Text variant="row" tone="title">
          {ric}
        </Text>
        {instrument ? <QuoteBadge ric={ric} /> : null}
      </View>
      {instrument ? <Price instrument={instrument} /> : null}
    </Touchable>
  );
}

export function InstrumentChips({ rics }) {
  const styles = useStyles();
  const shown = rics.slice(0, MAX_CHIPS);
  const instruments = useInstruments(shown);
  useWatchQuotes(shown);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {shown.map((ric) => (
        <Chip key={ric} ric={ric} instrument={instruments[ric]} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Runs out through the page's margins, so that a cut-off chip shows that there are more.
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    minHeight: TOUCH + space.md,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
}));
