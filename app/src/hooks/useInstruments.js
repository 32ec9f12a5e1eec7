import { MINUTE } from '@fmd/core/time.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { joinRics } from './useQuotes';

const NONE = {};
const byRic = ({ instruments }) => Object.fromEntries(instruments.map((one) => [one.ric, one]));

function useRicsQuery(subject, rics, options) {
  const joined = joinRics(rics);
  const query = useQuery({
    queryKey: [subject, joined],
    queryFn: ({ signal }) => api.get(`/${subject}`, { params: { rics: joined }, signal }),
    enabled: joined !== '',
    placeholderData: keepPreviousData,
    ...options,
  });
  return query.data ?? NONE;
}

/** An object of instruments by symbol. One that is unknown, or not loaded yet, is absent. */
export const useInstruments = (rics) =>
  useRicsQuery('instruments', rics, {
    select: byRic,
    staleTime: 10 * MINUTE,
    // Prices cannot be put in their units without these, so a failure is tried again soon.
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE / 12,
    meta: { persist: true },
  });

export const useInstrument = (ric) => useInstruments(ric ? [ric] : [])[ric];

/** An object of the day's prices by symbol, in one request. */
export const useSparklines = (rics) =>
  useRicsQuery('sparklines', rics, { refetchInterval: MINUTE }).sparklines ?? NONE;

export const matchSymbols = async (symbols) =>
  (await api.post('/instruments/match', { symbols })).matches;
