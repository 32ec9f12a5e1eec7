import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSparklines } from '../../hooks/useInstruments';
import { useStreamedQuotes } from '../../hooks/useQuotes';
import { blockTouchScroll } from '../../services/touchScroll';
import { createStyles, useTheme } from '../../theme';
import { MovableRow } from './MovableRow';
import { PullToRefresh } from './PullToRefresh';
import { QuoteRow, ROW_HEIGHTS } from './QuoteRow';
import { createRowGestures } from './rowGestures';

// Streamed rows change in steps of this many, so that scrolling sends few messages.
const STEP = 4;
const UNANCHORED = { disabled: true };
const keyOf = (ric) => ric;

/** `actions` is `{ open, move, remove, mayReorder, refresh, hold }`. */
export function QuoteList({ rics, instruments, viewMode, actions }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale, height } = useWindowDimensions();
  const rowHeight = Math.ceil(ROW_HEIGHTS[viewMode] * Math.min(1.6, Math.max(1, fontScale)));
  const scroller = useRef(null);
  const [gestures] = useState(createRowGestures);
  const [lifted, setLifted] = useState(null);
  const [first, setFirst] = useState(0);
  const [refreshing, setRefreshing] = useState(false);
  const sparklines = useSparklines(viewMode === 'detailed' ? rics : []);
  useStreamedQuotes(rics.slice(first, first + Math.ceil(height / rowHeight) + STEP));

  useEffect(() => {
    gestures.attach({
      rics,
      rowHeight,
      scrollTo: (offset) => scroller.current?.scrollToOffset({ offset, animated: false }),
      mayReorder: actions.mayReorder,
      onHold: actions.hold,
      onLift: setLifted,
      onMove: actions.move,
      onRemove: actions.remove,
    });
  }, [gestures, rics, rowHeight, actions]);
  useEffect(() => blockTouchScroll(gestures.isActive), [gestures]);
  useEffect(() => gestures.stop, [gestures]);

  const { top } = gestures.motion;
  const carried = useAnimatedStyle(() => ({ transform: [{ translateY: top.value }] }));

  const onAction = useCallback(
    (name, ric, index) => {
      if (name === 'activate' && gestures.isTap()) actions.open(ric);
      if (name === 'remove') actions.remove(ric);
      const to = index + { up: -1, down: 1 }[name];
      if (to >= 0 && to < rics.length && actions.mayReorder()) actions.move(ric, to);
    },
    [actions, gestures, rics.length],
  );

  const rowOf = (ric, index) => (
    <QuoteRow
      ric={ric}
      index={index}
      viewMode={viewMode}
      instrument={instruments[ric]}
      sparkline={sparklines[ric]}
      onAction={onAction}
    />
  );

  function onScroll(event) {
    gestures.onScroll(event);
    const row = Math.max(0, event.nativeEvent.contentOffset.y) / rowHeight;
    setFirst(Math.floor(row / STEP) * STEP);
  }

  async function refresh() {
    setRefreshing(true);
    await actions.refresh();
    setRefreshing(false);
  }

  return (
    <GestureDetector gesture={gestures.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.list} onLayout={gestures.onLayout}>
        <FlashList
          ref={scroller}
          data={rics}
          keyExtractor={keyOf}
          maintainVisibleContentPosition={UNANCHORED}
          onScroll={onScroll}
          refreshControl={
            <PullToRefresh
              enabled={!lifted}
              refreshing={refreshing}
              onRefresh={refresh}
              canPull={gestures.canPull}
              tintColor={colors.action}
            />
          }
          renderItem={({ item, index }) => (
            <MovableRow ric={item} index={index} height={rowHeight} motion={gestures.motion}>
              {rowOf(item, index)}
            </MovableRow>
          )}
        />
        {lifted && (
          <Animated.View aria-hidden style={[styles.lifted, { height: rowHeight }, carried]}>
            {rowOf(lifted)}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flex: 1, overflow: 'hidden' },
  lifted: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: colors.page,
    boxShadow: `0 4px 14px -4px ${colors.scrim}`,
  },
}));
