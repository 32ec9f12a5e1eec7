import { useEffect, useState } from 'react';
import { setPreference, usePreferences } from '../store/preferences';
import { useUnread } from '../store/unread';
import { useFilteredNews } from './useNews';
import { usePreference } from './usePreference';

const READ_MARKS = 1000;
const NONE = [];

export const useIsRead = (groupId) =>
  usePreferences(({ newsRead = NONE }) => newsRead.includes(groupId));

export function markRead(groupId) {
  const { newsRead = NONE } = usePreferences.getState();
  if (newsRead.includes(groupId)) return;
  setPreference('newsRead', [groupId, ...newsRead].slice(0, READ_MARKS));
}

/** Keeps the tab's count of unread stories that arrived since the user last saw the feed. */
export function useUnreadNews() {
  const feed = useFilteredNews().query.data;
  const [seen] = usePreference('newsSeen');
  const [read] = usePreference('newsRead', NONE);
  // Until the first visit, the count starts from the first answer.
  const [firstCursor, setFirstCursor] = useState();
  if (firstCursor === undefined && feed) setFirstCursor(feed.cursor);

  const isUnread = ({ seq, archive, groupId }) =>
    seq > (seen ?? firstCursor) && !archive && !read.includes(groupId);
  const count = feed?.stories.filter(isUnread).length ?? 0;
  useEffect(() => {
    useUnread.setState({ News: count });
    return () => useUnread.setState({ News: 0 });
  }, [count]);
}

/** `cursor` is that of the feed on screen, or undefined while none is. */
export function useMarkNewsSeen(cursor) {
  useEffect(() => {
    if (cursor !== undefined) setPreference('newsSeen', cursor);
  }, [cursor]);
}
