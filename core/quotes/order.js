/**
 * Whether quote `a` should replace the held copy `b`. The later price wins and `seq` breaks ties.
 * When the user's entitlement changes, the other book's copy wins whatever its age.
 */
export function isNewer(a, b) {
  if (!b || a.delayed !== b.delayed) return true;
  const gap = Date.parse(a.asOf) - Date.parse(b.asOf);
  return gap ? gap > 0 : a.seq > b.seq;
}
