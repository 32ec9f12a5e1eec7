import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { manageLists } from './support/offline.js';

test.use({ still: true });

test.beforeEach(async ({ page, demo, secondDevice }) => {
  await signIn(page, demo);
  await signIn(secondDevice, demo);
  await tab(page, 'Currencies').tap();
});

const deleteCurrencies = (page) =>
  manageLists(page, async () => {
    await button(page, 'Delete Currencies').tap();
    await button(page, 'Delete').tap();
  });

test('adding to a list ends when the list is deleted', async ({ page, secondDevice }) => {
  await button(page, 'Add instruments').tap();
  await deleteCurrencies(secondDevice);
  await expect(page.getByText('This list was deleted')).toBeVisible();
  await button(page, 'Back to watchlists').tap();
  await expect(tab(page, 'Equities')).toBeVisible();
});

test('an import waits, with its symbols, for a deleted list to be restored', async ({
  page,
  secondDevice,
}) => {
  await button(page, 'List menu').tap();
  await button(page, 'Import symbols').tap();
  await page.getByLabel('Symbols').fill('ALDB.N');
  await deleteCurrencies(secondDevice);
  await expect(page.getByText('This list was deleted')).toBeVisible();
  await manageLists(secondDevice, () => button(secondDevice, 'Restore Currencies').tap());
  await expect(page.getByLabel('Symbols')).toHaveValue('ALDB.N');
});

test('the menu of a deleted list closes, and does not pass to the next list', async ({
  page,
  secondDevice,
}) => {
  await button(page, 'List menu').tap();
  await deleteCurrencies(secondDevice);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(tab(page, 'Equities')).toHaveAttribute('aria-selected', 'true');
});

test('a list can be restored when none is left', async ({ page, secondDevice }) => {
  await manageLists(secondDevice, async () => {
    for (const name of ['Equities', 'Currencies', 'Cross-asset']) {
      await button(secondDevice, `Delete ${name}`).tap();
      await button(secondDevice, 'Delete').tap();
    }
  });
  await button(page, 'Manage lists').tap();
  await button(page, 'Restore Currencies').tap();
  await button(page, 'Back').tap();
  await expect(tab(page, 'Currencies')).toBeVisible();
});
