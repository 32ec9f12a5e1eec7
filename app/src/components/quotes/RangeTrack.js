import { formatPrice } from '@fmd/core/prices/format.js';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../theme';
import { Text } from '../primitives';

const MARKER = 12;

/** Where `value` stands between `low` and `high`. */
export function RangeTrack({ low, high, value, instrument, style }) {
  const styles = useStyles();
  const known = low != null && high != null && value != null;
  const share = Number(high) > Number(low) ? (value - low) / (high - low) : 0.5;
  const left = `${Math.round(100 * Math.min(1, Math.max(0, share)))}%`;
  return (
    <View style={[styles.range, style]}>
      <Text variant="caption" tone="muted" tabular>
        {formatPrice(low, instrument)}
      </Text>
      <View style={styles.track}>
        <View style={styles.travel}>{known && <View style={[styles.marker, { left }]} />}</View>
      </View>
      <Text variant="caption" tone="muted" tabular>
        {formatPrice(high, instrument)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  range: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.chrome },
  travel: { height: 4, marginRight: MARKER },
  marker: { width: MARKER, height: 4, borderRadius: radius.pill, backgroundColor: colors.action },
}));
