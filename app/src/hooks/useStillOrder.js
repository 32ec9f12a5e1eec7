import { useLayoutEffect, useState } from 'react';

// A finger often comes straight back, and a tap is aimed at what was there a moment ago.
const LINGER_MS = 400;

function createStillness(freeze) {
  const causes = new Set();
  let current = null;
  let frozen = false;
  let timer;

  function end() {
    clearTimeout(timer);
    causes.clear();
    frozen = false;
    freeze(null);
  }
  function hold(cause) {
    clearTimeout(timer);
    causes.add(cause);
    if (!frozen) freeze(current);
    frozen = true;
  }
  function release(cause) {
    if (causes.delete(cause) && !causes.size) timer = setTimeout(end, LINGER_MS);
  }
  return {
    hold,
    release,
    end,
    nudge() {
      hold('nudge');
      release('nudge');
    },
    follow(rics) {
      current = rics;
    },
  };
}

/**
 * `[order, stillness]`. The order is `rics`, except that it stands still from `hold(cause)` until
 * just after every cause has had its `release`. `end()` shows the user's own edit at once.
 */
export function useStillOrder(rics) {
  const [frozen, freeze] = useState(null);
  const [stillness] = useState(() => createStillness(freeze));
  useLayoutEffect(() => stillness.follow(rics), [stillness, rics]);
  return [frozen ?? rics, stillness];
}
