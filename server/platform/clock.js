/**
 * The server's only source of time. A task may be async: `every` never overlaps its runs, and a
 * failure is logged instead of ending the process. Both timers return their cancel function.
 */
export function createClock(log) {
  const run = async (task) => {
    try {
      await task();
    } catch (error) {
      log.error({ err: error }, 'A timed task failed');
    }
  };

  return {
    now: Date.now,
    after(ms, task) {
      const timer = setTimeout(run, ms, task);
      return () => clearTimeout(timer);
    },
    every(ms, task) {
      let running = false;
      const timer = setInterval(async () => {
        if (running) return;
        running = true;
        await run(task);
        running = false;
      }, ms);
      return () => clearInterval(timer);
    },
  };
}
