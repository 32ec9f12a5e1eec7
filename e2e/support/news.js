import { expect, signIn, tab } from './fixtures.js';
import { storedKeys } from './offline.js';

/** Pushes stories as a wire does. A story's id is its headline unless it has its own. */
export async function publish({ url, feedKey }, ...stories) {
  const whole = stories.map((story) => ({ id: story.headline, source: 'Test Wire', ...story }));
  const response = await fetch(`${url}/ingest/news`, {
    method: 'POST',
    headers: { authorization: `Bearer ${feedKey}`, 'content-type': 'application/json' },
    body: JSON.stringify({ stories: whole }),
  });
  expect((await response.json()).rejected).toEqual([]);
}

export const numbered = (word, count, fields) =>
  Array.from({ length: count }, (_, n) => ({ headline: `${word} ${n + 1} in brief`, ...fields }));

export const card = (page, headline) =>
  page.getByRole('button').filter({ has: page.getByText(headline, { exact: true }) });

export async function openNews(page, demo, userId) {
  await signIn(page, demo, userId);
  await tab(page, 'News').tap();
  await expect(page.getByTestId('stories').getByRole('button').first()).toBeVisible();
}

/** Scrolls the feed by `pixels`, with the wheel over its middle. */
export async function scrollFeed(page, pixels) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, pixels);
}

/** Launches the app afresh, once the writes that it has begun are on the disk. */
export async function restart(page, demo) {
  // A read waits its turn behind them.
  await storedKeys(page);
  await page.goto(demo.url);
}
