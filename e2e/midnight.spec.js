import { addEquity, saveLevel, sendPrices } from './support/alerts.js';
import { expect, signIn, test } from './support/fixtures.js';
import { card, openNews, publish } from './support/news.js';
import { offlineBanner } from './support/offline.js';
import { openList, row } from './support/watchlists.js';

test.use({ still: true });

test.beforeEach(({ page }) => page.clock.install());

/** Moves the device to the next day, with no pause for the app to notice. */
async function passMidnight(page) {
  await page.clock.setSystemTime(new Date().setHours(24, 0, 1));
  await page.clock.runFor('00:20');
}

test("a story left on screen becomes yesterday's", async ({ page, demo }) => {
  await publish(demo, { headline: 'Rates hold' });
  await openNews(page, demo);
  await expect(card(page, 'Rates hold')).toContainText(/^\d\d:\d\d/);
  await passMidnight(page);
  await expect(card(page, 'Rates hold')).toContainText(/^Yesterday \d\d:\d\d/);
});

test("a fire left on screen becomes yesterday's", async ({ page, demo }) => {
  await addEquity(demo);
  await signIn(page, demo, 'fresh');
  await saveLevel(page, '105');
  await sendPrices(demo, 'ZZA', '106');
  await page.getByRole('tab', { name: /^History/ }).tap();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await passMidnight(page);
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('offline overnight, the price and the banner gain their date', async ({ page, demo }) => {
  await addEquity(demo);
  await signIn(page, demo, 'fresh');
  await page.goto(`${demo.url}/app/instrument/ZZA`);
  await expect(page.getByText(/^\d\d:\d\d:\d\d$/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(offlineBanner(page)).toHaveText(/updated \d\d:\d\d$/);
  await passMidnight(page);
  await expect(offlineBanner(page)).toHaveText(/updated \d+ \w{3} \d\d:\d\d$/);
  await expect(page.getByText(/^\d+ \w{3}, \d\d:\d\d$/)).toBeVisible();
});

test("offline overnight, a row's time becomes a date", async ({ page, demo }) => {
  await openList(page, demo, ['A'], [{ ric: 'A', last: '10.00' }]);
  await expect(row(page, 'A')).toContainText('Live');
  await page.context().setOffline(true);
  await expect(row(page, 'A')).toContainText(/Not updating\d\d:\d\d:\d\d/);
  await passMidnight(page);
  await expect(row(page, 'A')).toContainText(/Not updating\d+ \w{3}/);
});
