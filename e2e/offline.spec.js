import { button, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

const PRICE = /\d\.\d\d/;
const row = (page, ric) => page.getByTestId(`row:${ric}`).first();
const banner = (page) => page.getByText(/^Offline, last updated .*\d\d:\d\d$/).last();

async function rename(page, from, to) {
  await button(page, 'List menu').tap();
  await button(page, 'Manage lists').tap();
  await button(page, `Rename ${from}`).tap();
  await page.getByLabel('List name').fill(to);
  await button(page, 'Save').tap();
  await button(page, 'Back').tap();
  await expect(tab(page, to)).toBeVisible();
}

async function expectCachedPrices(page) {
  await expect(banner(page)).toBeVisible();
  await expect(row(page, 'ALDB.N')).toContainText(PRICE);
  await expect(row(page, 'ALDB.N')).not.toContainText('Live');
}

/** Cuts the page off from the API but not from its own files, as with an installed app. */
async function backendSwitch(page) {
  const link = { up: true };
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => (link.up ? route.continue() : route.abort()),
  );
  await page.routeWebSocket('**/stream', (socket) =>
    link.up ? socket.connectToServer() : socket.close(),
  );
  return link;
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
  await expectCachedPrices(page);
  await rename(page, 'Equities', 'Shares');
  await expect(tab(secondDevice, 'Equities')).toBeVisible();

  await page.context().setOffline(false);
  await expect(tab(secondDevice, 'Shares')).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('check 10: an edit outlives a restart offline, and a clash is reported', async ({
  page,
  demo,
  secondDevice,
}) => {
  const link = await backendSwitch(page);
  await signIn(page, demo);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"quotes","')),
  );
  link.up = false;
  await page.reload();
  await rename(page, 'Equities', 'Mine');
  await rename(page, 'Currencies', 'Majors');
  await page.reload();
  await expect(tab(page, 'Mine')).toBeVisible();
  await expectCachedPrices(page);

  await signIn(secondDevice, demo);
  await rename(secondDevice, 'Equities', 'Theirs');
  link.up = true;
  await expect(page.getByText('Updated from another device')).toBeVisible();
  await expect(page.getByText('Renaming “Equities” to “Mine” was not saved.').last()).toBeVisible();
  await expect(tab(page, 'Theirs')).toBeVisible();
  await expect(tab(secondDevice, 'Majors')).toBeVisible();
});
