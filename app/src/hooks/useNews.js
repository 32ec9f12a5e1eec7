import { hasEntitlement } from '@fmd/core/accounts.js';
import { SECOND } from '@fmd/core/time.js';
import { ricsOf } from '@fmd/core/watchlists.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { catchUp, loadOlder, offlineCopy } from '../api/news';
import { queryClient } from '../api/queryClient';
import { useSession } from '../store/session';
import { usePreference } from './usePreference';
import { useWatchlists } from './useWatchlists';

const POLL_MS = 15 * SECOND;
const PAGE = 50;
const NO_FILTER = {};

// Part of every key, so that a change of entitlement locks or unlocks cached stories.
export const useReadsPremium = () => useSession(({ user }) => hasEntitlement(user, 'news_premium'));

/** The feed for `filter`. A new `scope`, such as a watchlist's symbols, starts it again. */
export function useNews(filter, { scope = '', pageSize = PAGE, enabled = true } = {}) {
  const key = ['news', 'feed', useReadsPremium(), filter, scope];
  const query = useQuery({
    queryKey: key,
    queryFn: ({ signal }) => catchUp(key, filter, pageSize, signal),
    enabled,
    refetchInterval: POLL_MS,
    meta: { persist: offlineCopy },
  });
  const older = useMutation({
    mutationKey: key,
    mutationFn: () => loadOlder(key, filter, PAGE),
    networkMode: 'always',
    gcTime: 0,
  });
  return { query, older };
}

/** The News tab's feed, under the filter that the user last chose. */
export function useFilteredNews() {
  const [saved, setFilter] = usePreference('newsFilter', NO_FILTER);
  const { lists } = useWatchlists();
  // A remembered watchlist may since have been deleted.
  const list = lists.find(({ id }) => id === saved.watchlist);
  const filter = { ...saved, watchlist: list?.id };
  const scope = list ? `${ricsOf(list).sort()} ${Boolean(list.unsent)}` : '';
  return { ...useNews(filter, { scope }), filter, setFilter, lists };
}

const cachedStories = (premium) => [
  ...queryClient
    .getQueriesData({ queryKey: ['news', 'feed', premium] })
    .flatMap(([, feed]) => feed?.stories ?? []),
  ...queryClient
    .getQueriesData({ queryKey: ['search', premium] })
    .flatMap(([, results]) => results?.news ?? []),
];

/** A story, shown at once from any cached feed or search that holds it. */
export function useStory(id, { enabled }) {
  const premium = useReadsPremium();
  return useQuery({
    queryKey: ['news', 'story', premium, id],
    queryFn: ({ signal }) => api.get(`/news/${encodeURIComponent(id)}`, { signal }),
    initialData: () =>
      cachedStories(premium)
        .filter((story) => story.id === id && !story.bodyLeftOut)
        .sort((a, b) => b.revision - a.revision)[0],
    initialDataUpdatedAt: 0,
    enabled,
    refetchInterval: POLL_MS,
  });
}
