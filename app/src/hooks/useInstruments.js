import { MINUTE, SECOND } from '@fmd/core/time.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../api/client';
import { useSavedVersion } from '../store/queryCache';
import { joinRics, savedAs, savedReplies } from './useQuotes';

const NONE = {};
const STARTED_AT = Date.now();
const byRic = ({ instruments }) => Object.fromEntries(instruments.map((one) => [one.ric, one]));

function useRicsQuery(subject, rics, options) {
  const joined = joinRics(rics);
  return useQuery({
    queryKey: [subject, joined],
    queryFn: ({ signal }) => api.get(`/${subject}`, { params: { rics: joined }, signal }),
    enabled: joined !== '',
    ...options,
  });
}

/** Prices cannot be put in their units without instruments, so a gap is asked about again soon. */
function askAgainIn({ state }) {
  if (state.status === 'error') return 5 * SECOND;
  return state.data?.errors?.length ? MINUTE : 10 * MINUTE;
}

function savedInstruments(joined) {
  const wanted = new Set(joined.split(','));
  const saved = savedReplies('instruments').flatMap(({ instruments }) => instruments);
  return byRic({ instruments: saved.filter(({ ric }) => wanted.has(ric)).reverse() });
}

export const useInstrumentsQuery = (rics, slot) =>
  useRicsQuery('instruments', rics, {
    select: byRic,
    // A copy saved before this start is shown, and read again.
    staleTime: ({ state }) => (state.dataUpdatedAt < STARTED_AT ? 0 : 10 * MINUTE),
    refetchInterval: askAgainIn,
    ...(slot && savedAs(slot)),
  });

/**
 * An object of instruments by symbol. One that is unknown, or not loaded yet, is absent.
 * With a `slot` they are saved for offline use.
 */
export function useInstruments(rics, slot) {
  const joined = joinRics(rics);
  const loaded = useInstrumentsQuery(rics, slot).data;
  const savedVersion = useSavedVersion();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the saved replies lie outside React
  return useMemo(() => loaded ?? savedInstruments(joined), [loaded, joined, savedVersion]);
}

export const useInstrument = (ric, slot) => useInstruments(ric ? [ric] : [], slot)[ric];

/** An object of the day's prices by symbol, in one request. */
export const useSparklines = (rics) =>
  useRicsQuery('sparklines', rics, { refetchInterval: MINUTE, placeholderData: keepPreviousData })
    .data?.sparklines ?? NONE;

export const matchSymbols = async (symbols) =>
  (await api.post('/instruments/match', { symbols })).matches;
