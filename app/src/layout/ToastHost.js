import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, Touchable } from '../components/primitives';
import { dismissToast, useToast } from '../store/toasts';
import { createStyles, radius, space, TOUCH } from '../theme';

const ABOVE_TABS = 70;

export function ToastHost() {
  const styles = useStyles();
  const toasts = useToast((state) => state.toasts);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: bottom + ABOVE_TABS }]}>
      {toasts.slice(-3).map(({ id, message, action }) => (
        <View key={id} role="alert" aria-live="polite" style={styles.toast}>
          <Text variant="note" tone="onToast" style={styles.message}>
            {message}
          </Text>
          {action ? (
            <Touchable
              style={styles.action}
              onPress={() => {
                dismissToast(id);
                action.onPress();
              }}
            >
              <Text variant="row" tone="toastAction">
                {action.label}
              </Text>
            </Touchable>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 14 },
  action: { minHeight: TOUCH, paddingHorizontal: space.lg, justifyContent: 'center' },
}));
