import { View } from 'react-native';
import { createStyles, radius, TOUCH } from '../../theme';
import { Touchable } from '../primitives';

/** A switch with a full-size target, which the platform's lacks on the web. */
export function Toggle({ label, value, onChange, disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.chrome },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAction },
}));
