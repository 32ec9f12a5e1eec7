import { ALERT_RULES, ruleSchema } from '@fmd/core/alerts/rules.js';
import { SECOND } from '@fmd/core/time.js';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { queryClient } from '../api/queryClient';
import { askPushPermission } from '../store/pushPermission';
import { recordActions, useRecords } from './useRecords';
import { useSettings } from './useSettings';

const TYPING_PAUSE = 300;

export const useRules = () => useRecords(ALERT_RULES);
export const ruleActions = recordActions(ALERT_RULES);

/** Whether any rule would send a push alert. */
export function usePushWanted() {
  const { notifyPush } = useSettings();
  const { records } = useRules();
  return notifyPush && records.some((rule) => rule.enabled && rule.channels.includes('push'));
}

/** Creates a rule, or with an `id` changes one. The first push rule asks for permission. */
export function saveRule(id, fields) {
  // Asked before any wait, since a browser allows the question only during the tap.
  if (fields.channels.includes('push')) askPushPermission().catch(() => {});
  return id ? ruleActions.update(id, fields) : ruleActions.create(fields);
}

export const refreshAlerts = () => queryClient.invalidateQueries({ queryKey: ['alerts'] });

export const refreshAlertStatus = () =>
  queryClient.invalidateQueries({ queryKey: ['alerts', 'status'] });

/** `{ unread, emailAvailable, states }` */
export const useAlertStatus = () =>
  useQuery({
    queryKey: ['alerts', 'status'],
    queryFn: ({ signal }) => api.get('/alerts/status', { signal }),
    refetchInterval: 15 * SECOND,
    meta: { persist: true },
  });

export const useFires = () =>
  useInfiniteQuery({
    queryKey: ['alerts', 'fires'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/alerts/fires', { params: { before: pageParam ?? undefined }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ fires, hasMore }) => (hasMore ? fires.at(-1).seq : null),
    select: ({ pages }) => pages.flatMap((page) => page.fires),
    meta: { persist: true },
  });

export async function markRead(from, to = from) {
  await api.post('/alerts/fires/read', { from, to });
  await refreshAlerts();
}

/** The names of the user's devices that get push alerts, each once. */
export const useDeviceNames = () =>
  useQuery({
    queryKey: ['alerts', 'devices'],
    queryFn: ({ signal }) => api.get('/devices', { signal }),
    select: ({ devices }) => [...new Set(devices.map(({ name }) => name))],
  }).data;

export const sendTestAlert = () => api.post('/alerts/test', {});

/** Opens what a fire is about, or else History, and marks it read. Offline it stays unread. */
export function openFire(navigate, { seq, read, payload: { ric, storyId } }) {
  if (seq && !read) markRead(seq).catch(() => {});
  if (storyId) navigate('Story', { id: storyId });
  else if (ric) navigate('Instrument', { ric });
  else navigate('Tabs', { screen: 'Alerts', params: { view: 'history' } }, { pop: true });
}

export const useCompanyName = (id) =>
  useQuery({
    queryKey: ['companyName', id],
    queryFn: async () => (await api.get(`/companies/${encodeURIComponent(id)}`)).name,
    enabled: Boolean(id),
    staleTime: Infinity,
    meta: { persist: true },
  }).data;

/** The query of recent stories that a news rule would have matched; null while it is invalid. */
export function useStoryPreview({ keywords, companyId, topics, watchlistId }) {
  const rule = { kind: 'news', keywords, companyId, topics, watchlistId };
  const enabled = ruleSchema.isValidSync(rule);
  const query = useQuery({
    queryKey: ['storyPreview', rule],
    async queryFn({ signal }) {
      // The next keystroke cancels this query during the pause.
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE));
      return api.post('/alerts/preview', rule, { signal });
    },
    placeholderData: keepPreviousData,
    staleTime: 0,
    enabled,
  });
  return enabled ? query : null;
}
