import { hasEntitlement } from '@fmd/core/accounts.js';
import { SECOND } from '@fmd/core/time.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../api/client';
import { catchUp, loadOlder } from '../api/news';
import { queryClient } from '../api/queryClient';
import { setPreference, usePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { useUnread } from '../store/unread';
import { stream } from '../ws/stream';
import { usePreference } from './usePreference';

const POLL_MS = 15 * SECOND;
const BURST_PAUSE_MS = 500;
const READ_MARKS = 500;

// Part of every key, so that a change of entitlement locks or unlocks cached stories.
const usePremium = () => useSession(({ user }) => hasEntitlement(user, 'news_premium'));

/** The feed for `filter`. A new `scope`, such as a watchlist's symbols, starts it again. */
export function useNews(filter, scope = '') {
  const key = ['news', 'feed', usePremium(), filter, scope];
  const query = useQuery({
    queryKey: key,
    queryFn: ({ queryKey, signal }) => catchUp(queryKey, queryKey[3], signal),
    refetchInterval: POLL_MS,
    meta: { persist: true },
  });
  return { query, older: useMutation({ mutationFn: () => loadOlder(key, filter), gcTime: 0 }) };
}

/** A story, shown at once from any cached feed that holds it. */
export function useStory(id) {
  const premium = usePremium();
  return useQuery({
    queryKey: ['news', 'story', premium, id],
    queryFn: ({ signal }) => api.get(`/news/${encodeURIComponent(id)}`, { signal }),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: ['news', 'feed', premium] })
        .flatMap(([, feed]) => feed?.stories ?? [])
        .find((story) => story.id === id),
    initialDataUpdatedAt: 0,
    refetchInterval: POLL_MS,
  });
}

export const useIsRead = (groupId) =>
  usePreferences(({ newsRead }) => newsRead?.includes(groupId) ?? false);

export function markRead(groupId) {
  const { newsRead = [] } = usePreferences.getState();
  if (newsRead.includes(groupId)) return;
  setPreference('newsRead', [groupId, ...newsRead].slice(0, READ_MARKS));
}

/** Fetches as soon as the stream says that there is news. A burst makes one call at a time. */
export function useNewsStream() {
  useEffect(() => {
    let busy = false;
    let missed = false;
    async function refresh() {
      missed = busy;
      if (busy) return;
      busy = true;
      await queryClient.invalidateQueries({ queryKey: ['news'] });
      setTimeout(() => {
        busy = false;
        if (missed) refresh();
      }, BURST_PAUSE_MS);
    }
    return stream.on('news', refresh);
  }, []);
}

/** Keeps the tab's count of stories that arrived since the user last looked at the feed. */
export function useUnreadNews() {
  const stories = useNews({}).query.data?.stories ?? [];
  const [seen] = usePreference('newsSeen', Infinity);
  const count = stories.filter(({ seq, archive }) => seq > seen && !archive).length;
  useEffect(() => useUnread.setState({ News: count }), [count]);
}

export function useMarkNewsSeen(looking) {
  const cursor = useNews({}).query.data?.cursor;
  useEffect(() => {
    if (looking && cursor !== undefined) setPreference('newsSeen', cursor);
  }, [looking, cursor]);
}
