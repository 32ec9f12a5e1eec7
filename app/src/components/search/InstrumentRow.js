import { View } from 'react-native';
import { createStyles, space, TOUCH } from '../../theme';
import { Text, Touchable } from '../primitives';

const CLASS_LABELS = {
  equity: 'Equity',
  private_equity: 'Private',
  fixed_income: 'Bond',
  fund: 'Fund',
  fx: 'FX',
  commodity: 'Commodity',
  crypto: 'Crypto',
  rate: 'Rate',
  index: 'Index',
};

/** A search result, whose class and exchange tell one company's listings apart. */
export function InstrumentRow({ instrument, onPress, children }) {
  const styles = useStyles();
  const { ric, name, assetClass, exchange } = instrument;
  const kind = CLASS_LABELS[assetClass];
  const venue = exchange?.toLowerCase() !== assetClass && exchange;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="row" tone="title" style={styles.ric}>
            {ric}
          </Text>
          <Text variant="caption" tone="muted">
            {[kind, venue].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text variant="note" tone="muted" numberOfLines={2}>
          {name}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  ric: { flexShrink: 1 },
}));
