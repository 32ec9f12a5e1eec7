import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { View } from 'react-native';
import { Text, Touchable } from '../components/primitives';
import { useOnline } from '../hooks/useOnline';
import { usePreference } from '../hooks/usePreference';
import { useUnsentCount } from '../hooks/useRecords';
import { dismissDropped, useSync } from '../store/sync';
import { createStyles, space, TOUCH } from '../theme';

const lastUpdated = (at) =>
  at ? `Offline, last updated ${format(at, isToday(at) ? 'HH:mm' : 'd MMM HH:mm')}` : 'Offline';

/** Says when the screen is not current, and reports each dropped edit until it is dismissed. */
export function OfflineBanner() {
  const styles = useStyles();
  const online = useOnline();
  const unsent = useUnsentCount();
  const [lastContact] = usePreference('lastContact');
  const dropped = useSync((state) => state.dropped[0]?.message);
  const dismiss = () => dismissDropped(useSync.getState().dropped[0].key);

  return (
    <>
      {online ? null : (
        <View role="status" aria-live="polite" style={[styles.banner, styles.offline]}>
          <Text variant="pill" tone="page" style={styles.message}>
            {lastUpdated(lastContact)}
          </Text>
          {unsent > 0 ? (
            <Text variant="pill" tone="page">
              {unsent === 1 ? '1 edit to send' : `${unsent} edits to send`}
            </Text>
          ) : null}
        </View>
      )}
      {dropped ? (
        <View role="alert" style={[styles.banner, styles.dropped]}>
          <Text variant="note" style={styles.message}>
            {dropped}
          </Text>
          <Touchable role="button" onPress={dismiss} style={styles.dismiss}>
            <Text variant="pill">Dismiss</Text>
          </Touchable>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  offline: { backgroundColor: colors.text },
  dropped: { backgroundColor: colors.delayedTint },
  message: { flex: 1 },
  dismiss: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
}));
