import { formatPrice } from '@fmd/core/prices/format.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useInstruments } from '../../hooks/useInstruments';
import { useQuote, useWatchQuotes } from '../../hooks/useQuotes';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';
import { LiveChange } from '../quotes/LiveChange';
import { QuoteBadge } from '../quotes/QuoteBadge';

function Chip({ ric, instrument }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const quote = useQuote(ric);
  return (
    <Touchable onPress={() => navigate('Instrument', { ric })} style={styles.chip}>
      <Text variant="row" tone="title">
        {ric}
      </Text>
      <Text variant="pill" tabular>
        {formatPrice(instrument ? quote?.last : null, instrument)}
      </Text>
      <LiveChange ric={ric} />
      <QuoteBadge ric={ric} />
    </Touchable>
  );
}

export function InstrumentChips({ rics }) {
  const styles = useStyles();
  const instruments = useInstruments(rics);
  useWatchQuotes(rics);
  return (
    <View style={styles.chips}>
      {rics.map((ric) => (
        <Chip key={ric} ric={ric} instrument={instruments[ric]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.panel,
  },
}));
