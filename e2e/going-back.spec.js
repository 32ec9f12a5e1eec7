import { button, expect, signIn, tab, test } from './support/fixtures.js';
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

test('a sheet stays behind with its screen', async ({ page, demo }) => {
  await openNews(page, demo);
  await page.getByRole('button', { name: /^Filters/ }).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(row(page, 'ALDB.N')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a question is withdrawn when its screen is left, unless it is about leaving', async ({
  page,
  demo,
}) => {
  await signIn(page, demo);
  await button(page, 'List menu').tap();
  await button(page, 'Manage lists').tap();
  await button(page, 'Delete Currencies').tap();
  await expect(page.getByText('Delete Currencies?')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(tab(page, 'Currencies')).toBeVisible();

  await button(page, 'List menu').tap();
  await button(page, 'Import symbols').tap();
  await page.getByLabel('Symbols').fill('ALDB');
  await page.goBack();
  await expect(page).toHaveURL(/WatchlistImport/);
  await button(page, 'Keep editing').tap();
  await expect(page.getByLabel('Symbols')).toHaveValue('ALDB');
});
