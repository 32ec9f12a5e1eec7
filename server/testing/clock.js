/** A clock that moves only when told. Tasks are awaited, and their failures reach the test. */
export function createTestClock(start = '2027-01-06T15:00:00Z') {
  let now = new Date(start).getTime();
  const timers = new Set();

  function schedule(ms, task, period) {
    const timer = { due: now + ms, task, period };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  async function runUntil(end, skipping) {
    for (;;) {
      let next;
      for (const timer of timers) if (timer.due <= end && !(next?.due <= timer.due)) next = timer;
      if (!next) break;
      now = skipping ? end : Math.max(now, next.due);
      if (next.period) next.due = now + next.period;
      else timers.delete(next);
      await next.task();
    }
    now = end;
  }

  return {
    now: () => now,
    after: (ms, task) => schedule(ms, task),
    every: (ms, task) => schedule(ms, task, ms),
    /** Runs every task that falls due, at its own time. */
    advance: (ms) => runUntil(now + ms, false),
    /** Moves straight to an instant and runs each overdue task once. Quick over long spans. */
    jumpTo: (instant) => runUntil(new Date(instant).getTime(), true),
  };
}
