import { Gesture } from 'react-native-gesture-handler';
import { makeMutable, withTiming } from 'react-native-reanimated';
import { feelLift, feelStep } from '../../services/haptics';

const EDGE = 72;
const EDGE_SPEED = 0.9;
const REMOVE_AT = 110;
const CLICK_ECHO_MS = 250;
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

// Callbacks chained straight onto Gesture.Pan() are compiled to worklets, which copy their closure.
const pan = () => Gesture.Pan().runOnJS(true);

/**
 * Drag and swipe for a list of equal rows. The gestures belong to the list and find their row by
 * its position, so a drag outlives the recycling of the row where it began.
 */
export function createRowGestures() {
  const motion = {
    from: makeMutable(-1),
    to: makeMutable(-1),
    top: makeMutable(0),
    swiped: makeMutable(''),
    slide: makeMutable(0),
  };
  let list, carried, swiped, frame, pressedAt;
  let [offset, height, releasedAt] = [0, 0, 0];

  const indexAt = (y) => Math.floor((y + offset) / list.rowHeight);

  function follow() {
    const top = carried.y - carried.grip;
    const to = clamp(Math.round((top + offset) / list.rowHeight), 0, list.rics.length - 1);
    motion.top.set(top);
    if (to !== carried.to) feelStep();
    carried.to = to;
    motion.to.set(to);
  }

  function scrollAtEdges(before) {
    const now = Date.now();
    const depth = Math.min(0, carried.y - EDGE) + Math.max(0, carried.y - height + EDGE);
    const end = Math.max(0, list.rics.length * list.rowHeight - height);
    const step = clamp(depth / EDGE, -1, 1) * EDGE_SPEED * Math.min(100, now - before);
    if (step && carried.moved) {
      offset = clamp(offset + step, 0, end);
      list.scrollTo(offset);
      follow();
    }
    frame = requestAnimationFrame(() => scrollAtEdges(now));
  }

  const drag = pan()
    .activateAfterLongPress(300)
    .onBegin(({ y }) => {
      pressedAt = y;
      list.onHold(true);
    })
    .onStart(() => {
      const y = pressedAt;
      const from = indexAt(y);
      const ric = list.rics[from];
      if (!ric || !list.mayReorder()) return;
      carried = { ric, from, to: from, y, grip: y + offset - from * list.rowHeight };
      follow();
      motion.from.set(from);
      list.onLift(ric);
      feelLift();
      scrollAtEdges(Date.now());
    })
    .onUpdate(({ y }) => {
      if (!carried) return;
      Object.assign(carried, { y, moved: carried.moved || Math.abs(y - pressedAt) > 8 });
      follow();
    })
    .onEnd(async (_event, completed) => {
      releasedAt = Date.now();
      if (!carried) return;
      const { ric, from, to } = carried;
      carried = null;
      cancelAnimationFrame(frame);
      if (completed && to !== from) await list.onMove(ric, to);
      motion.from.set(-1);
      list.onLift(null);
    })
    .onFinalize(() => list.onHold(false));

  const swipe = pan()
    .activeOffsetX(-10)
    .failOffsetY([-12, 12])
    .onBegin(({ y }) => {
      swiped = { ric: list.rics[indexAt(y)] };
    })
    .onStart(() => {
      swiped.active = true;
      motion.slide.set(0);
      motion.swiped.set(swiped.ric ?? '');
    })
    .onUpdate(({ translationX }) => motion.slide.set(Math.min(0, translationX)))
    .onEnd(async ({ translationX }, completed) => {
      const { ric } = swiped;
      swiped = null;
      releasedAt = Date.now();
      if (!completed || !ric || translationX > -REMOVE_AT) return motion.slide.set(withTiming(0));
      feelLift();
      await list.onRemove(ric);
      if (!swiped?.active) motion.swiped.set('');
    });

  const isActive = () => Boolean(carried || swiped?.active);
  return {
    motion,
    gesture: Gesture.Race(drag, swipe),
    isActive,
    /** A mouse that ends a gesture also clicks whatever is under it. */
    isTap: () => !isActive() && Date.now() - releasedAt > CLICK_ECHO_MS,
    canPull: () => offset <= 0 && !isActive(),
    attach(current) {
      list = current;
    },
    onScroll({ nativeEvent }) {
      if (!carried) offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      height = nativeEvent.layout.height;
    },
    stop: () => cancelAnimationFrame(frame),
  };
}
