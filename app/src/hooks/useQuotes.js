import { SECOND } from '@fmd/core/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import { useSavedVersion } from '../store/queryCache';
import {
  agePolledQuotes,
  heldQuote,
  markUnavailable,
  onAnyQuote,
  onQuote,
  receiveQuotes,
  restoreQuotes,
  withdrawQuotes,
} from '../store/quotes';
import { claimQuotes } from '../ws/quotes';
import { useForeground } from './useForeground';
import { useOnline } from './useOnline';

/** The same text for the same symbols in any order, fit for a query's key and its `rics`. */
export const joinRics = (rics) => [...new Set(rics)].sort().join(',');

/** Every cached reply, newest first: a list edited offline has none under its own key. */
export const savedReplies = (subject) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [subject] })
    .map(({ state }) => state)
    .filter(({ data }) => data)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)
    .map(({ data }) => data);

async function pollQuotes(rics, signal) {
  const askedAt = Date.now();
  try {
    const { quotes, errors } = await api.get('/quotes', { params: { rics }, signal });
    receiveQuotes(quotes, 'polled', askedAt);
    withdrawQuotes(errors, askedAt);
    // A reply that waited out the device's sleep is old on arrival.
    agePolledQuotes();
    return quotes;
  } catch (error) {
    if (!signal.aborted) {
      agePolledQuotes(0);
      markUnavailable(rics.split(','));
    }
    throw error;
  }
}

/** Streams `rics` while this screen is in front. */
export function useStreamedQuotes(rics) {
  const joined = joinRics(rics);
  const [focused, foreground, online] = [useIsFocused(), useForeground(), useOnline()];
  const wanted = focused && foreground && online && joined !== '';
  useEffect(() => (wanted ? claimQuotes(joined.split(',')) : undefined), [wanted, joined]);
}

/** Options that keep a reply for offline use, in the place of the last one with the same `slot`. */
export const savedAs = (slot) => ({ meta: { persist: true, slot } });

/**
 * Polls `rics` every 5 s in front, every 30 s behind another screen, and not in the background.
 * Without a `slot` they are a passing set, such as search results, and are not saved.
 */
export function usePolledQuotes(rics, slot) {
  const joined = joinRics(rics);
  const focused = useIsFocused();
  const query = useQuery({
    queryKey: ['quotes', joined],
    queryFn: ({ signal }) => pollQuotes(joined, signal),
    enabled: useForeground() && joined !== '',
    refetchInterval: (focused ? 5 : 30) * SECOND,
    // Nearly every quote differs from the last poll's, and rows read the store, not this reply.
    structuralSharing: false,
    ...(slot ? savedAs(slot) : { gcTime: 0 }),
  });
  const answered = query.data !== undefined;
  const savedVersion = useSavedVersion();
  useEffect(() => {
    for (const quotes of savedReplies('quotes')) restoreQuotes(quotes);
  }, [joined, answered, savedVersion]);
  return query;
}

/** Declares the symbols that a screen shows. */
export function useWatchQuotes(rics, slot) {
  useStreamedQuotes(rics);
  return usePolledQuotes(rics, slot);
}

function useHeld(ric, read) {
  const subscribe = useCallback((listener) => onQuote(ric, listener), [ric]);
  return useSyncExternalStore(subscribe, read);
}

export const useHeldQuote = (ric) => useHeld(ric, () => heldQuote(ric));
export const useQuote = (ric) => useHeld(ric, () => heldQuote(ric).quote);

/** The last price of an imported or valued instrument, else null. A live tick renders nothing. */
export const useDatedClose = (ric) =>
  useHeld(ric, () => (heldQuote(ric).quote?.dated ? heldQuote(ric).quote.last : null));

/** What `read` makes of the held quotes, redone once a second. It gives text or a number. */
export const useSurvey = (read) => useSyncExternalStore(onAnyQuote, () => read(heldQuote));
