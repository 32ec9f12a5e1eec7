/** The band that no price lies in, so that the next one steps its rule. */
export const WIDE_AWAKE = { low: Infinity, high: -Infinity };

// Spelt out: a spread would give each group a shape of its own, and slow every tick's look-up.
const newGroup = () => ({
  low: Infinity,
  high: -Infinity,
  previousClose: null,
  tradingDay: '',
  bands: new Map(),
});

/**
 * Rules by instrument, each with the band of prices that cannot affect it. A tick inside the
 * tightest band of its instrument costs one look-up. Bands are floats with their edges counted as
 * outside: rounding keeps order, so they may wake a rule needlessly but never miss one.
 *
 * `step(entry, price)` judges a rule exactly and gives its new `{ low, high }`.
 */
export function createPriceIndex(step) {
  const groups = new Map();

  return {
    /** Adds a rule, or wakes it, so that the next price steps it. */
    add(ric, entry) {
      if (!groups.has(ric)) groups.set(ric, newGroup());
      const group = groups.get(ric);
      group.bands.set(entry, { low: Infinity, high: -Infinity });
      group.low = Infinity;
    },

    remove(ric, entry) {
      const group = groups.get(ric);
      if (group?.bands.delete(entry) && group.bands.size === 0) groups.delete(ric);
    },

    apply(price) {
      const group = groups.get(price.ric);
      if (!group) return;
      const low = Number(price.tickLow);
      const high = price.tickHigh === price.tickLow ? low : Number(price.tickHigh);
      const rebased =
        price.previousClose !== group.previousClose || price.tradingDay !== group.tradingDay;
      if (!rebased && low > group.low && high < group.high) return;

      group.previousClose = price.previousClose;
      group.tradingDay = price.tradingDay;
      group.low = -Infinity;
      group.high = Infinity;
      for (const [entry, band] of group.bands) {
        if (rebased || low <= band.low || high >= band.high) {
          ({ low: band.low, high: band.high } = step(entry, price));
        }
        if (band.low > group.low) group.low = band.low;
        if (band.high < group.high) group.high = band.high;
      }
    },
  };
}
