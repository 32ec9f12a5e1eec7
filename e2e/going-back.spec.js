import { button, expect, tab, test } from './support/fixtures.js';
import { card, numbered, openNews, publish, scrollFeed } from './support/news.js';
import { openList, row } from './support/watchlists.js';

test.use({ still: true });

test('a long list keeps its place, and only its rows in view, behind an instrument', async ({
  page,
  demo,
}) => {
  const rics = Array.from({ length: 200 }, (_, index) => `R${index}`);
  await openList(page, demo, rics);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 44 * 100);
  await row(page, 'R105').tap();
  await expect(tab(page, '1D')).toBeVisible();
  await expect(row(page, 'R105')).toBeHidden();
  await button(page, 'Back').tap();
  await expect(row(page, 'R105')).toBeInViewport();
  expect(await page.getByTestId(/^row:/).count()).toBeLessThan(60);
});

test('the news keeps its place behind a story, and loads no older page there', async ({
  page,
  demo,
}) => {
  await publish(demo, ...numbered('Early', 200));
  await openNews(page, demo);
  const older = [];
  page.on('request', (request) => request.url().includes('before=') && older.push(request.url()));
  await scrollFeed(page, 900);
  const reading = card(page, 'Early 184 in brief');
  await expect(reading).toBeInViewport();
  await reading.tap();
  await expect(button(page, 'Share')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(reading).toBeInViewport();
  expect(older).toEqual([]);
});
