import { View } from 'react-native';
import { useRules } from '../../hooks/useAlerts';
import { notifier } from '../../services/notifier';
import { askPushPermission, usePushPermission } from '../../store/pushPermission';
import { createStyles, radius, space } from '../../theme';
import { Button, Text } from '../primitives';

/** Shown while a push rule is on and this device may not show notifications. */
export function PermissionBanner() {
  const styles = useStyles();
  const permission = usePushPermission((state) => state.permission);
  const wanted = useRules().records.some((rule) => rule.enabled && rule.channels.includes('push'));
  if (!wanted || !permission || permission === 'granted') return null;

  const canAct = permission === 'undetermined' || Boolean(notifier.openSettings);
  async function allow() {
    if ((await askPushPermission()) === 'denied') await notifier.openSettings?.();
  }
  return (
    <View role="status" style={styles.banner}>
      <Text variant="note" tone="delayed" style={styles.words}>
        Notifications are off on this device. Alerts still reach History, and email if chosen.
        {canAct ? '' : ' Allow notifications in your browser’s site settings.'}
      </Text>
      {canAct ? <Button label="Turn on" onPress={allow} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.delayedTint,
  },
  words: { flex: 1 },
}));
