import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { renameList, storedKeys } from './support/offline.js';

test.use({ still: true });

async function twoTabs(page, demo) {
  await signIn(page, demo);
  const other = await page.context().newPage();
  await other.goto(demo.url);
  await expect(tab(other, 'Equities')).toBeVisible();
  return other;
}

test("two tabs offline show each other's edits, and the one left open sends them", async ({
  page,
  demo,
  secondDevice,
}) => {
  const other = await twoTabs(page, demo);
  await page.context().setOffline(true);
  await renameList(page, 'Equities', 'Shares');
  await renameList(other, 'Currencies', 'Majors');
  await renameList(other, 'Shares', 'Stocks');
  await expect(tab(page, 'Stocks')).toBeVisible();
  await expect(page.getByText('3 edits to send')).toBeVisible();
  await other.close();

  await page.context().setOffline(false);
  await signIn(secondDevice, demo);
  await expect(tab(secondDevice, 'Stocks')).toBeVisible();
  await expect(tab(secondDevice, 'Majors')).toBeVisible();
  await expect(page.getByText('was not saved')).toBeHidden();
});

test("sign-out warns of the other tab's unsent edit, then ends and wipes both", async ({
  page,
  demo,
}) => {
  const other = await twoTabs(page, demo);
  await page.context().route('**/watchlists/*', (route) => route.abort());
  await renameList(other, 'Equities', 'Shares');
  await tab(page, 'More').tap();
  await button(page, 'Sign out').tap();
  await expect(page.getByText('1 edit has not been sent yet.')).toBeVisible();
  await button(page, 'Stay signed in').tap();
  await expect(tab(other, 'Shares')).toBeVisible();

  await button(page, 'Sign out').tap();
  await expect(page.getByText('Sign out and lose edits?')).toBeVisible();
  await button(page, 'Sign out').last().tap();
  for (const each of [page, other]) await expect(each.getByLabel('User ID')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);

  await signIn(other, demo, 'fresh');
  await expect(other.getByText('No watchlists yet')).toBeVisible();
});
