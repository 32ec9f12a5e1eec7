import { formatPrice } from '@fmd/core/prices/format.js';
import { memo } from 'react';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../theme';
import { Text } from '../primitives';

const MARKER = 12;

const Bound = memo(function Bound({ value, instrument }) {
  return (
    <Text variant="caption" tone="muted" tabular>
      {formatPrice(value, instrument)}
    </Text>
  );
});

const Track = memo(function Track({ percent, doubtful }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {percent != null && (
        <View style={[styles.marker, doubtful && styles.doubtful, { left: `${percent}%` }]} />
      )}
    </View>
  );
});

function percentAlong(low, high, value) {
  if (low == null || high == null || value == null) return null;
  const share = Number(high) > Number(low) ? (value - low) / (high - low) : 0.5;
  return Math.round(100 * Math.min(1, Math.max(0, share)));
}

/** Where `value` stands between `low` and `high`. */
export function RangeTrack({ low, high, value, instrument, doubtful, style }) {
  const styles = useStyles();
  const range = `Range ${formatPrice(low, instrument)} to ${formatPrice(high, instrument)}`;
  return (
    <View role="img" aria-label={range} style={[styles.range, style]}>
      <Bound value={low} instrument={instrument} />
      <Track percent={percentAlong(low, high, value)} doubtful={doubtful} />
      <Bound value={high} instrument={instrument} />
    </View>
  );
}

const BAR = { height: 4, borderRadius: radius.pill };

const useStyles = createStyles(({ colors }) => ({
  range: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { ...BAR, flex: 1, paddingRight: MARKER, backgroundColor: colors.chrome },
  marker: { ...BAR, width: MARKER, backgroundColor: colors.action },
  doubtful: { backgroundColor: colors.outline },
}));
