import { Gesture } from 'react-native-gesture-handler';
import { makeMutable, withTiming } from 'react-native-reanimated';
import { feelLift, feelStep } from '../../services/haptics';

const LONG_PRESS_MS = 300;
const EDGE = 72;
const EDGE_SPEED = 1.1;
const SLOP = 8;
const FLICK_SPEED = 900;
const SLIDE_MS = 140;
const CLICK_ECHO_MS = 250;
export const REMOVE_AT = 96;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const glide = (value) => withTiming(value, { duration: SLIDE_MS });
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// Callbacks chained straight onto Gesture.Pan() are compiled to worklets, which copy their closure.
const pan = () => Gesture.Pan().runOnJS(true).maxPointers(1);

function createDrag({ list, view, motion, stillness }) {
  let carried, frame, pressedAt;

  function follow() {
    const { rics, rowHeight } = list();
    const top = carried.y - carried.grip;
    const to = clamp(Math.round((top + view.offset) / rowHeight), 0, rics.length - 1);
    motion.top.set(top);
    if (to === carried.to) return;
    carried.to = to;
    motion.to.set(to);
    feelStep();
  }

  function scrollAtEdges(before) {
    const now = Date.now();
    const { rics, rowHeight, scrollTo } = list();
    const depth = Math.min(0, carried.y - EDGE) + Math.max(0, carried.y - view.height + EDGE);
    const step = clamp(depth / EDGE, -1, 1) * EDGE_SPEED * Math.min(100, now - before);
    if (step && carried.moved) {
      const end = Math.max(0, rics.length * rowHeight - view.height);
      view.offset = clamp(view.offset + step, 0, end);
      scrollTo(view.offset);
      follow();
    }
    frame = requestAnimationFrame(() => scrollAtEdges(now));
  }

  function lift() {
    view.busy = true;
    const { ric, index, top } = view.rowAt(pressedAt);
    if (!ric || !list().actions.mayReorder()) return;
    view.steered = true;
    carried = { ric, from: index, to: index, y: pressedAt, grip: pressedAt - top };
    motion.top.set(top);
    motion.to.set(index);
    motion.from.set(index);
    list().onLift(ric);
    feelLift();
    scrollAtEdges(Date.now());
  }

  async function drop(completed) {
    const { ric, from, to } = carried;
    carried = null;
    cancelAnimationFrame(frame);
    view.steered = false;
    stillness.hold('drop');
    motion.top.set(glide((completed ? to : from) * list().rowHeight - view.offset));
    await Promise.all([completed && to !== from && list().actions.move(ric, to), pause(SLIDE_MS)]);
    // The new order, the closed gap and the row's return are drawn together.
    motion.from.set(-1);
    list().onLift(null);
    stillness.end();
  }

  const gesture = pan()
    .withTestId('drag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(({ y }) => {
      pressedAt = y;
      stillness.hold('press');
    })
    .onStart(lift)
    .onUpdate(({ y }) => {
      if (!carried) return;
      Object.assign(carried, { y, moved: carried.moved || Math.abs(y - pressedAt) > SLOP });
      follow();
    })
    .onEnd((_event, completed) => {
      view.release();
      if (carried) drop(completed);
    })
    .onFinalize(() => stillness.release('press'));
  return { gesture, stop: () => cancelAnimationFrame(frame) };
}

function createSwipe({ list, view, motion, stillness }) {
  let pressedAt, ric, armed;

  async function finish(swiped, removed) {
    motion.slide.set(glide(removed ? -view.width : 0));
    await pause(SLIDE_MS);
    if (removed) await list().actions.remove(swiped);
    // The next swipe may have begun, and its row must not move from under it.
    if (view.busy) return;
    motion.swiped.set('');
    motion.slide.set(0);
    stillness.end();
  }

  return pan()
    .withTestId('swipe')
    .activeOffsetX(-10)
    .failOffsetX(12)
    .failOffsetY([-12, 12])
    .onBegin(({ y }) => {
      pressedAt = y;
    })
    .onStart(() => {
      const row = view.rowAt(pressedAt);
      ric = row.ric;
      armed = false;
      view.busy = true;
      if (!ric) return;
      stillness.hold('swipe');
      motion.slide.set(0);
      motion.binTop.set(row.top);
      motion.swiped.set(ric);
    })
    .onUpdate(({ translationX }) => {
      if (!ric) return;
      motion.slide.set(Math.min(0, translationX));
      if (armed === translationX < -REMOVE_AT) return;
      armed = !armed;
      feelStep();
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      view.release();
      const flicked = velocityX < -FLICK_SPEED && translationX < -REMOVE_AT / 2;
      if (ric) finish(ric, completed && (flicked || translationX < -REMOVE_AT));
    });
}

/**
 * Drag and swipe for a list of equal rows. The gestures belong to the list and find their row by
 * its position, so a drag outlives the recycling of the row where it began.
 */
export function createRowGestures(stillness) {
  let list;
  let releasedAt = 0;
  const motion = {
    from: makeMutable(-1),
    to: makeMutable(-1),
    top: makeMutable(0),
    swiped: makeMutable(''),
    slide: makeMutable(0),
    binTop: makeMutable(0),
  };
  const view = {
    offset: 0,
    width: 0,
    height: 0,
    busy: false,
    // While a drag steers the scrolling, scroll events only echo it, late.
    steered: false,
    rowAt(y) {
      const index = Math.floor((y + view.offset) / list.rowHeight);
      return { ric: list.rics[index], index, top: index * list.rowHeight - view.offset };
    },
    release() {
      view.busy = false;
      releasedAt = Date.now();
    },
  };
  const shared = { list: () => list, view, motion, stillness };
  const drag = createDrag(shared);

  return {
    motion,
    gesture: Gesture.Race(drag.gesture, createSwipe(shared)),
    isActive: () => view.busy,
    /** A mouse that ends a gesture also clicks whatever is under it. */
    isTap: () => !view.busy && Date.now() - releasedAt > CLICK_ECHO_MS,
    ignoreClick: view.release,
    canPull: () => view.offset <= 0 && !view.busy,
    /** `{ rics, rowHeight, actions, scrollTo, onLift }`, as the list is now drawn. */
    attach(current) {
      list = current;
    },
    scrolledTo(offset) {
      if (!view.steered) view.offset = offset;
    },
    resize: ({ width, height }) => Object.assign(view, { width, height }),
    stop: drag.stop,
  };
}
