import { quoteState } from '@fmd/core/prices/state.js';
import { useCallback, useSyncExternalStore } from 'react';
import { heldQuote, onQuote } from '../store/quotes';

/** Whether a price is held and is in doubt. A tick that leaves the answer alone renders nothing. */
export function useDoubt(ric) {
  const subscribe = useCallback((listener) => onQuote(ric, listener), [ric]);
  return useSyncExternalStore(subscribe, () => {
    const held = heldQuote(ric);
    return Boolean(held.quote) && quoteState(held).doubtful;
  });
}
