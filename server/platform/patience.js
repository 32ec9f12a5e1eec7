/** Waits for `work`, but at most `ms` of real time. Says whether it ended in time. */
export function endsWithin(ms, work) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, ms, false)));
  return Promise.race([work.then(() => true), late]).finally(() => clearTimeout(timer));
}
