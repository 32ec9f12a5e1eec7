import { startTransition, useEffect, useState } from 'react';
import { heldQuote, onQuote } from '../store/quotes';

const PACE_MS = 500;

/** A quote that changes at most twice a second, and not while `paused`: for what is dear to draw. */
export function usePacedQuote(ric, { paused = false } = {}) {
  const [quote, setQuote] = useState(() => heldQuote(ric).quote);
  useEffect(() => {
    if (paused) return undefined;
    let resting = null;
    function show() {
      const shown = heldQuote(ric).quote;
      startTransition(() => setQuote(shown));
      resting = setTimeout(() => {
        resting = null;
        if (heldQuote(ric).quote !== shown) show();
      }, PACE_MS);
    }
    show();
    const stop = onQuote(ric, () => resting === null && show());
    return () => {
      stop();
      clearTimeout(resting);
    };
  }, [ric, paused]);
  return quote;
}
