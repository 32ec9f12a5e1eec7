import { stepAside } from '@fmd/core/lists/arrange.js';
import Trash from 'lucide-react-native/icons/trash';
import { createContext, useContext } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, space, useTheme } from '../../theme';
import { Touchable } from '../primitives';
import { REMOVE_AT } from './rowGestures';

/** What a list gives all its rows: `{ height, motion, onAction, keepRow }`. */
export const RowContext = createContext(null);

const ACTIONS = [
  { name: 'activate' },
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
  { name: 'remove', label: 'Remove from list' },
];

// Browsers have no custom screen-reader actions, so the keyboard offers the same ones.
const KEYS = { ArrowUp: 'previous', ArrowDown: 'next', Delete: 'remove', Backspace: 'remove' };
const ALT_KEYS = { ArrowUp: 'up', ArrowDown: 'down' };

/** A row's frame. It takes presses, steps aside for a dragged row, and slides when swiped. */
export function MovableRow({ ric, index, chosen, children }) {
  const styles = useStyles();
  const { height, motion, onAction, keepRow } = useContext(RowContext);
  const { from, to, swiped, slide } = motion;

  const moving = useAnimatedStyle(() => {
    const shift = stepAside(index, from.value, to.value) * height;
    return {
      opacity: index === from.value ? 0 : 1,
      transform: [
        { translateX: swiped.value === ric ? slide.value : 0 },
        { translateY: from.value < 0 ? 0 : withTiming(shift, { duration: 140 }) },
      ],
    };
  });

  function onKeyDown(event) {
    const { key, altKey } = event.nativeEvent;
    const action = (altKey ? ALT_KEYS : KEYS)[key];
    if (!action) return;
    event.preventDefault();
    onAction(action, ric);
  }

  return (
    <Animated.View style={[styles.row, chosen && styles.chosen, { height }, moving]}>
      <Touchable
        ref={(row) => keepRow(ric, row)}
        testID={`row:${ric}`}
        aria-current={chosen || undefined}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName, ric)}
        onKeyDown={onKeyDown}
        onPress={() => onAction('press', ric)}
        style={styles.fill}
      >
        {children}
      </Touchable>
    </Animated.View>
  );
}

/** The list's one bin, which fills the room that a swiped row leaves. */
export function Bin() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { height, motion } = useContext(RowContext);
  const { slide, binTop } = motion;
  const [resting, armed] = [colors.outline, colors.danger];
  const uncovered = useAnimatedStyle(() => ({
    opacity: slide.value < 0 ? 1 : 0,
    backgroundColor: slide.value < -REMOVE_AT ? armed : resting,
    transform: [{ translateY: binTop.value }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.bin, { height }, uncovered]}>
      <Trash size={20} color={colors.onDanger} />
    </Animated.View>
  );
}

/** The dragged row, drawn again above the list. */
export function LiftedRow({ children }) {
  const styles = useStyles();
  const { height, motion } = useContext(RowContext);
  const { top } = motion;
  const carried = useAnimatedStyle(() => ({ transform: [{ translateY: top.value }] }));
  return (
    <Animated.View aria-hidden testID="lifted-row" style={[styles.lifted, { height }, carried]}>
      {children}
    </Animated.View>
  );
}

const OVERLAY = { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' };

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.page },
  chosen: { backgroundColor: colors.chrome },
  // The list would cut off a focus ring drawn outside the row.
  fill: { flex: 1, outlineOffset: -2 },
  bin: { ...OVERLAY, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xxl },
  lifted: {
    ...OVERLAY,
    backgroundColor: colors.panel,
    boxShadow: `0 4px 16px -4px ${colors.scrim}`,
  },
}));
