import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { usePushWanted } from '../../hooks/useAlerts';
import { notifier } from '../../services/notifier';
import { askPushPermission, usePushPermission } from '../../store/pushPermission';
import { createStyles, radius, space, TOUCH, useTheme } from '../../theme';
import { Text, Touchable } from '../primitives';

const REMEDIES = {
  denied: ' Allow them in your browser’s site settings.',
  unsupported: ' This browser cannot show them.',
};

/** Shown while a push rule is on and this device may not show notifications. */
export function PermissionBanner() {
  const styles = useStyles();
  const { colors } = useTheme();
  const permission = usePushPermission((state) => state.permission);
  const wanted = usePushWanted();
  if (!wanted || !permission || permission === 'granted') return null;

  const action =
    permission === 'undetermined'
      ? { label: 'Turn on notifications', onPress: askPushPermission }
      : notifier.openSettings && { label: 'Open settings', onPress: notifier.openSettings };
  return (
    <View role="status" style={styles.banner}>
      <BellOff size={20} color={colors.delayed} />
      <View style={styles.words}>
        <Text variant="row" tone="delayed">
          Notifications are off on this device
        </Text>
        <Text variant="note" tone="delayed">
          Alerts still reach History, and email if chosen.{action ? '' : REMEDIES[permission]}
        </Text>
        {action ? (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="row" tone="title">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.delayedTint,
  },
  words: { flex: 1, gap: 2 },
  action: { minHeight: TOUCH, marginBottom: -space.md, justifyContent: 'center' },
}));
