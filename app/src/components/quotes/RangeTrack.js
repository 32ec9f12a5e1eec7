import { formatPrice } from '@fmd/core/prices/format.js';
import { memo } from 'react';
import { createStyles, radius, space } from '../../theme';
import { BareText, BareView } from '../primitives';

const MARKER = 12;

const Bound = memo(function Bound({ price }) {
  return (
    <BareText variant="caption" tone="muted" tabular>
      {price}
    </BareText>
  );
});

const Track = memo(function Track({ percent, doubtful }) {
  const styles = useStyles();
  return (
    <BareView style={styles.track}>
      {percent != null && (
        <BareView
          style={[styles.marker, doubtful && styles.doubtful, { marginLeft: `${percent}%` }]}
        />
      )}
    </BareView>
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
  const [from, to] = [formatPrice(low, instrument), formatPrice(high, instrument)];
  return (
    <BareView role="img" aria-label={`Range ${from} to ${to}`} style={[styles.range, style]}>
      <Bound price={from} />
      <Track percent={percentAlong(low, high, value)} doubtful={doubtful} />
      <Bound price={to} />
    </BareView>
  );
}

const BAR = { height: 4, borderRadius: radius.pill };

const useStyles = createStyles(({ colors }) => ({
  range: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { ...BAR, flex: 1, paddingRight: MARKER, backgroundColor: colors.track },
  marker: { ...BAR, width: MARKER, backgroundColor: colors.action },
  doubtful: { backgroundColor: colors.outline },
}));
