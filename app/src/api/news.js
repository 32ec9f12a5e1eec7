import { mergeStories } from '@fmd/core/news.js';
import { api } from './client';
import { queryClient } from './queryClient';

const PAGE = 50;
// A feed that stays open drops its oldest stories once it has grown by this many.
const SLACK = 150;

/** Brings the cached feed at `key` up to date: `{ stories, cursor, hasOlder, room }`. */
export async function catchUp(key, filter, signal) {
  const since = queryClient.getQueryData(key)?.cursor;
  if (since !== undefined) {
    const page = await api.get('/news', { params: { ...filter, since, limit: SLACK }, signal });
    const held = queryClient.getQueryData(key);
    // After a long gap, or on a server restored from a backup, the feed starts again.
    if (held && !page.hasMore && page.cursor >= since) {
      const edge = held.hasOlder ? (held.stories.at(-1)?.position ?? 0) : 0;
      const changes = page.stories.filter(({ position }) => position >= edge);
      const stories = mergeStories(held.stories, changes);
      return {
        ...held,
        cursor: page.cursor,
        stories: stories.slice(0, held.room),
        hasOlder: held.hasOlder || stories.length > held.room,
      };
    }
  }
  const page = await api.get('/news', { params: { ...filter, limit: PAGE }, signal });
  return { stories: page.stories, cursor: page.cursor, hasOlder: page.hasMore, room: PAGE + SLACK };
}

export async function loadOlder(key, filter) {
  const before = queryClient.getQueryData(key).stories.at(-1)?.seq;
  const page = await api.get('/news', { params: { ...filter, before, limit: PAGE } });
  queryClient.setQueryData(key, (held) => {
    if (!held || held.stories.at(-1)?.seq !== before) return held;
    const stories = mergeStories(held.stories, page.stories);
    return { ...held, stories, hasOlder: page.hasMore, room: stories.length + SLACK };
  });
}
