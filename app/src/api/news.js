import { mergeStories } from '@fmd/core/news.js';
import { api } from './client';
import { queryClient } from './queryClient';

const CHANGES_PER_CALL = 200;
// A feed that has fallen further behind than this many calls starts again from the top.
const CATCH_UP_CALLS = 4;
// A feed that stays open drops its oldest stories once it has grown by this many.
const SLACK = 800;
const OFFLINE_STORIES = 100;
// Below the size of the largest value that the device's cache keeps.
const OFFLINE_CHARACTERS = 220_000;

function withChanges(feed, { stories: changed, removed, cursor }) {
  // What lies below the loaded stories comes with the older pages.
  const edge = feed.hasOlder ? (feed.stories.at(-1)?.position ?? 0) : 0;
  const changes = changed.filter(({ position }) => position >= edge);
  const stories = mergeStories(feed.stories, changes, removed);
  const hasOlder = feed.hasOlder || stories.length > feed.room;
  return { ...feed, cursor, stories: stories.slice(0, feed.room), hasOlder };
}

async function changesSince(start, filter, signal) {
  const pages = [];
  for (let since = start; pages.length < CATCH_UP_CALLS; since = pages.at(-1).cursor) {
    const params = { ...filter, since, limit: CHANGES_PER_CALL };
    const page = await api.get('/news', { params, signal });
    // A cursor that runs backwards comes from a server restored from a backup.
    if (page.cursor < since) return null;
    pages.push(page);
    if (!page.hasMore) return pages;
  }
  return null;
}

/** Brings the cached feed at `key` up to date: `{ stories, cursor, hasOlder, room }`. */
export async function catchUp(key, filter, pageSize, signal) {
  const since = queryClient.getQueryData(key)?.cursor;
  const pages = since === undefined ? null : await changesSince(since, filter, signal);
  const held = queryClient.getQueryData(key);
  const feed = pages && held && pages.reduce(withChanges, held);
  if (feed && (feed.stories.length > 0 || !feed.hasOlder)) return feed;

  const page = await api.get('/news', { params: { ...filter, limit: pageSize }, signal });
  const { stories, cursor, hasMore } = page;
  return { stories, cursor, hasOlder: hasMore, room: pageSize + SLACK };
}

export async function loadOlder(key, filter, pageSize) {
  const before = queryClient.getQueryData(key).stories.at(-1)?.seq;
  const page = await api.get('/news', { params: { ...filter, before, limit: pageSize } });
  queryClient.setQueryData(key, (held) => {
    if (!held || held.stories.at(-1)?.seq !== before) return held;
    const stories = mergeStories(held.stories, page.stories);
    // The page may be older than the feed's last update, and then needs those changes too.
    const cursor = Math.min(held.cursor, page.cursor);
    return { stories, cursor, hasOlder: page.hasMore, room: stories.length + SLACK };
  });
}

const sizeOf = (value) => JSON.stringify(value).length;
const withoutBody = (story) => ({ ...story, body: null, bodyLeftOut: true });

/** The part of a feed that is kept on the device: its newest stories, and the bodies that fit. */
export function offlineCopy(feed) {
  const newest = feed.stories.slice(0, OFFLINE_STORIES);
  let left = OFFLINE_CHARACTERS - sizeOf(newest.map(withoutBody));
  const stories = newest.map((story) => {
    const size = story.body ? sizeOf(story.body) : 0;
    if (size > Math.max(0, left)) return withoutBody(story);
    left -= size;
    return story;
  });
  return { ...feed, stories, hasOlder: feed.hasOlder || stories.length < feed.stories.length };
}
