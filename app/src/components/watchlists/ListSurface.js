import { useScrollToTop } from '@react-navigation/native';
import { cloneElement, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStillOrder } from '../../hooks/useStillOrder';
import { blockTouchScroll } from '../../services/touchScroll';
import { Bin, LiftedRow, RowContext } from './MovableRow';
import { PullToRefresh } from './PullToRefresh';
import { createRowActions } from './rowActions';
import { createRowGestures } from './rowGestures';

/**
 * All that a hand does to a list of equal rows: drag, swipe, pull and hold still.
 * Its child is the list, which it supplies with `rics`. `renderLifted(ric)` draws the dragged row.
 * `onViewport` hears `{ offset, height }`. `actions` is `{ open, move, remove, mayReorder, refresh }`.
 */
export function ListSurface(props) {
  const { rowHeight, actions, renderLifted, onViewport, children } = props;
  const [rics, stillness] = useStillOrder(props.rics);
  const [gestures] = useState(() => createRowGestures(stillness));
  const [rowActions] = useState(() => createRowActions(gestures, stillness));
  const [lifted, setLifted] = useState(null);
  const [refreshing, setRefreshing] = useState(false);
  const scroller = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useScrollToTop(scroller);

  useLayoutEffect(() => {
    const scrollTo = (offset) => scroller.current?.scrollToOffset({ offset, animated: false });
    function reveal(index) {
      const { offset, height } = viewport.current;
      scrollTo(Math.min(index * rowHeight, Math.max(offset, (index + 1) * rowHeight - height)));
    }
    gestures.attach({ rics, rowHeight, actions, scrollTo, onLift: setLifted });
    rowActions.attach({ rics, actions, reveal });
  }, [gestures, rowActions, rics, rowHeight, actions]);
  useEffect(() => blockTouchScroll(gestures.isActive), [gestures]);
  useEffect(() => gestures.stop, [gestures]);

  const forRows = useMemo(() => {
    const { onAction, keepRow } = rowActions;
    return { height: rowHeight, motion: gestures.motion, onAction, keepRow };
  }, [rowHeight, gestures, rowActions]);

  function onLayout({ nativeEvent: { layout } }) {
    gestures.resize(layout);
    viewport.current.height = layout.height;
    onViewport?.(viewport.current);
  }
  function onScroll({ nativeEvent: { contentOffset } }) {
    gestures.scrolledTo(contentOffset.y);
    stillness.nudge();
    viewport.current.offset = contentOffset.y;
    onViewport?.(viewport.current);
  }
  async function refresh() {
    setRefreshing(true);
    await actions.refresh();
    setRefreshing(false);
  }

  // A finger that rests mid-scroll is known to a browser by its touch, and to a phone by its drag.
  const [onTouch, offTouch] = [() => stillness.hold('touch'), () => stillness.release('touch')];
  const listProps = {
    ref: scroller,
    data: rics,
    keyExtractor: String,
    onScroll,
    onScrollBeginDrag: () => stillness.hold('scroll'),
    onScrollEndDrag: () => stillness.release('scroll'),
    refreshControl: (
      <PullToRefresh
        enabled={!lifted}
        refreshing={refreshing}
        onRefresh={refresh}
        gestures={gestures}
      />
    ),
  };

  return (
    <RowContext value={forRows}>
      <GestureDetector gesture={gestures.gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.surface}
          onLayout={onLayout}
          onTouchStart={onTouch}
          onTouchEnd={offTouch}
          onTouchCancel={offTouch}
        >
          <Bin />
          {cloneElement(children, listProps)}
          {lifted && <LiftedRow>{renderLifted(lifted)}</LiftedRow>}
        </View>
      </GestureDetector>
    </RowContext>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
