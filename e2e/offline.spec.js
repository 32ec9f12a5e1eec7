import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { manageLists, offlineBanner, renameList, untilSaved } from './support/offline.js';
import { row } from './support/watchlists.js';

test.use({ still: true, serviceWorkers: 'allow' });

const PRICE = /\d\.\d\d/;

async function expectCachedPrice(page, ric = 'ALDB.N') {
  await expect(offlineBanner(page)).toBeVisible();
  await expect(row(page, ric)).toContainText(PRICE);
  await expect(row(page, ric)).not.toContainText('Live');
}

test('check 10: prices stay offline, and a rename syncs on reconnecting', async ({
  page,
  demo,
  secondDevice,
}) => {
  await signIn(page, demo);
  await signIn(secondDevice, demo);
  await expect(row(page, 'ALDB.N')).toContainText(PRICE);
  await page.context().setOffline(true);
  await expectCachedPrice(page);
  await renameList(page, 'Equities', 'Shares');
  await expect(page.getByText('Edits not sent yet')).toBeVisible();
  await expect(tab(secondDevice, 'Equities')).toBeVisible();

  await page.context().setOffline(false);
  await expect(tab(secondDevice, 'Shares')).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
  await expect(page.getByText('Edits not sent yet')).toBeHidden();
});

test('check 10: an edit outlives a restart offline, and a clash is reported', async ({
  page,
  demo,
  secondDevice,
}) => {
  await signIn(page, demo);
  await untilSaved(page, ['quotes', 'instruments', 'news']);
  await page.context().setOffline(true);
  await page.reload();
  await renameList(page, 'Equities', 'Mine');
  await renameList(page, 'Currencies', 'Majors');
  await page.reload();
  await expect(tab(page, 'Mine')).toBeVisible();
  await expectCachedPrice(page);

  await signIn(secondDevice, demo);
  await renameList(secondDevice, 'Equities', 'Theirs');
  await page.context().setOffline(false);
  await expect(page.getByText('Updated from another device')).toBeVisible();
  await expect(page.getByText('Renaming “Equities” to “Mine” was not saved.').last()).toBeVisible();
  await expect(tab(page, 'Theirs')).toBeVisible();
  await expect(tab(secondDevice, 'Majors')).toBeVisible();
});

test('with the server gone, the app starts from its own files, which hold no data', async ({
  page,
  demo,
}) => {
  await signIn(page, demo);
  await untilSaved(page);
  await demo.stop('SIGKILL');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await expectCachedPrice(page);

  const kept = await page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(all.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/^\/app\/.*\.(html|js|css|ico|png|ttf)$/.test(path))).toEqual([]);
});

test('a new release runs at the next start', async ({ page, demo }) => {
  await page.goto(demo.url);
  await untilSaved(page, []);
  await page.context().route('**/app/', (route) => route.fulfill({ body: 'The next release' }));
  await page.goto(`${demo.url}/app/`);
  await expect(page.getByText('The next release')).toBeVisible();
});

test('a list deleted on one device is restored from another, and settings follow', async ({
  page,
  demo,
  secondDevice,
}) => {
  await signIn(page, demo);
  await manageLists(page, async () => {
    await button(page, 'Delete Currencies').tap();
    await button(page, 'Delete').tap();
  });
  await expect(tab(page, 'Currencies')).toBeHidden();
  await signIn(secondDevice, demo);
  await manageLists(secondDevice, () => button(secondDevice, 'Restore Currencies').tap());
  await expect(tab(page, 'Currencies')).toBeVisible();

  await page.context().setOffline(true);
  for (const device of [page, secondDevice]) await tab(device, 'More').tap();
  await tab(page, 'Dark').tap();
  await tab(secondDevice, 'Office calendar').tap();
  await page.context().setOffline(false);
  await expect(tab(secondDevice, 'Dark')).toHaveAttribute('aria-selected', 'true');
  await expect(tab(page, 'Office calendar')).toHaveAttribute('aria-selected', 'true');
});

test('a server that does not answer in 8 s gives a message and Retry', async ({ page, demo }) => {
  await page.route('**/sync', () => {});
  const asked = page.waitForRequest('**/sync').then(Date.now);
  await signIn(page, demo);
  await expect(page.getByText('Data temporarily unavailable')).toBeVisible({ timeout: 60_000 });
  expect(Date.now() - (await asked)).toBeGreaterThan(7000);
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/sync');
  await expect(tab(page, 'Equities')).toBeVisible();
});
