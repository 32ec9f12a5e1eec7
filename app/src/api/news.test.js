import { answer } from '../testing/render';
import { story } from '../testing/stories';
import { catchUp, offlineCopy } from './news';
import { queryClient } from './queryClient';
import { setTokens } from './tokens';

const KEY = ['feed'];
const seqsOf = ({ stories }) => stories.map(({ seq }) => seq);

/** Catches up a feed of story 5 with a server whose changes are `changesSince(cursor)`. */
async function catchUpWith(changesSince) {
  await setTokens({ accessToken: 'a', refreshToken: 'r', expiresAt: '2999-01-01T00:00:00Z' });
  queryClient.setQueryDefaults(KEY, { gcTime: Infinity });
  queryClient.setQueryData(KEY, { stories: [story(5)], cursor: 5, hasOlder: false, room: 100 });
  const top = { stories: [story(99)], cursor: 99, hasMore: true };
  answer({ 'GET /news': ({ params }) => (params.since ? changesSince(params.since) : top) });
  return seqsOf(await catchUp(KEY, {}, 50));
}

const oneAtATime = (last) => (since) => ({
  stories: [story(since + 1)],
  cursor: since + 1,
  hasMore: since + 1 < last,
});

test('a burst is followed page by page', async () => {
  expect(await catchUpWith(oneAtATime(8))).toEqual([8, 7, 6, 5]);
});

test('a feed far behind, or ahead of a restored server, starts again with no gap', async () => {
  expect(await catchUpWith(oneAtATime(99))).toEqual([99]);
  expect(await catchUpWith(() => ({ stories: [], cursor: 2 }))).toEqual([99]);
});

test('the offline copy keeps the newest stories and the bodies that fit', () => {
  const stories = Array.from({ length: 150 }, (_, n) => story(150 - n));
  stories[1].body = 'x'.repeat(200_000);
  const copy = offlineCopy({ stories, hasOlder: false });
  expect([copy.stories.length, copy.hasOlder]).toEqual([100, true]);
  expect(copy.stories.slice(0, 3).map(({ body }) => Boolean(body))).toEqual([true, false, true]);
});
