import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useForeground } from '../../hooks/useForeground';
import { announce } from '../../services/screenReader';
import { dismissToast, useToast } from '../../store/toasts';
import { createStyles, radius, space, TOUCH } from '../../theme';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const ABOVE_TABS = 70;
const SHOWN_MS = 5000;
const AT_ONCE = 3;
const ACKNOWLEDGE = { label: 'OK', onPress() {} };

function Toast({ id, message, sticky, action = sticky ? ACKNOWLEDGE : undefined }) {
  const styles = useStyles();
  const foreground = useForeground();
  useEffect(() => announce(message), [message]);
  // Its time runs only while it can be seen.
  useEffect(() => {
    if (sticky || !foreground) return undefined;
    const timer = setTimeout(() => dismissToast(id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, sticky, foreground]);

  return (
    <View role="alert" style={styles.toast}>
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
  );
}

/** The newest few. They sit above the tabs, or at the top while a sheet or the keyboard holds the bottom. */
export function Toasts({ atTop }) {
  const styles = useStyles();
  const toasts = useToast((state) => state.toasts);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.host, atTop ? { top: top + space.md } : { bottom: bottom + ABOVE_TABS }]}>
      {toasts.slice(-AT_ONCE).map(({ key, ...toast }) => (
        <Toast key={toast.id} {...toast} />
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
