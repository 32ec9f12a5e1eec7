import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/primitives';
import { useDemo } from '../hooks/useDemo';
import { createStyles, space } from '../theme';
import { OfflineBanner } from './OfflineBanner';

/** The lilac bar at the top of every signed-in screen, with the notices that belong under it. */
export function HeaderBar({ children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const demo = useDemo();
  return (
    <>
      <View style={[styles.bar, { paddingTop: top }]}>
        <View style={styles.row}>{children}</View>
        {demo ? (
          <Text variant="badge" tone="delayed" style={styles.simulated}>
            Simulated data
          </Text>
        ) : null}
      </View>
      <OfflineBanner />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.chrome },
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    gap: space.xs,
  },
  simulated: { textAlign: 'center', backgroundColor: colors.delayedTint, paddingVertical: 1 },
}));
