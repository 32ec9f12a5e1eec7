import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { backend, createList, openList, pickResult, row, shownRics } from './support/watchlists.js';

test.use({ still: true });

test('check 3, check 6: a new list has prices, refuses a repeat and reaches another device', async ({
  page,
  demo,
  secondDevice,
}) => {
  await signIn(page, demo, 'fresh');
  await createList(page, 'Banks');
  await button(page, 'Add').tap();
  for (const ric of ['ALDB.N', 'BRAB.N']) {
    await pickResult(page, ric);
    await expect(page.getByText(`Added ${ric}`)).toBeVisible();
  }
  await pickResult(page, 'ALDB.N');
  await expect(page.getByText('Already in this list.')).toBeVisible();
  await button(page, 'Done').tap();

  await signIn(secondDevice, demo, 'fresh');
  for (const device of [page, secondDevice]) {
    await expect(tab(device, 'Banks')).toBeVisible();
    await expect.poll(() => shownRics(device)).toEqual(['ALDB.N', 'BRAB.N']);
    await expect(row(device, 'ALDB.N')).toContainText(/\d\.\d\d/);
    await expect(row(device, 'BRAB.N')).toContainText(/\d\.\d\d/);
  }
});

test('check 5: the FX view shows spreads by the pip of each pair (case 11)', async ({
  page,
  demo,
}) => {
  const api = await backend(demo);
  const pair = { assetClass: 'fx', decimals: 3 };
  await api.addInstruments([
    { ...pair, ric: 'YEN=', currency: 'JPY' },
    { ...pair, ric: 'HUF=', currency: 'HUF', pipSize: '0.01' },
  ]);
  await api.tick(
    { ric: 'EUR/USD', bid: '1.08412', ask: '1.08425' },
    { ric: 'YEN=', bid: '151.204', ask: '151.219' },
    { ric: 'HUF=', bid: '392.10', ask: '392.35' },
  );
  await api.addList(['EUR/USD', 'YEN=', 'HUF=']);
  await signIn(page, demo, 'fresh');
  await tab(page, 'FX').tap();
  await expect(row(page, 'EUR/USD')).toContainText('Bid1.084121.3 pipsAsk1.08425');
  await expect(row(page, 'YEN=')).toContainText('1.5 pips');
  await expect(row(page, 'HUF=')).toContainText('25.0 pips');
});

test('prices read in their own units, and odd or unknown symbols keep their rows (cases 1, 3, 9, 12, 13, 14)', async ({
  page,
  demo,
}) => {
  const api = await backend(demo);
  const rate = { assetClass: 'rate', quoteUnit: 'yield', decimals: 2 };
  const cases = [
    ['A&B.NS', { currency: 'GBp', quoteUnit: 'pence', decimals: 2 }, '512.40', '512.40p'],
    ['0#CH+', { assetClass: 'crypto', decimals: 8 }, '0.00000072', '0.00000072'],
    ['^IDX', rate, '-0.26', '−2.0 bp', '-0.24'],
    ['ABCb.N', { assetClass: 'fixed_income', quoteUnit: '32nds' }, '99.515625', '99-16+'],
  ];
  await api.addInstruments(cases.map(([ric, fields]) => ({ ric, ...fields })));
  await api.tick(...cases.map(([ric, , last, , previousClose]) => ({ ric, last, previousClose })));
  await api.addList([...cases.map(([ric]) => ric), 'GONE.N']);
  await signIn(page, demo, 'fresh');
  for (const [ric, , , shown] of cases) await expect(row(page, ric)).toContainText(shown);
  await expect(row(page, 'GONE.N')).toContainText('Not found');
});

test('a list is renamed, deleted after a confirm step, and restored', async ({ page, demo }) => {
  await signIn(page, demo);
  await button(page, 'List menu').tap();
  await button(page, 'Manage lists').tap();
  await button(page, 'Rename Equities').tap();
  await page.getByLabel('List name').fill('Shares');
  await button(page, 'Save').tap();
  await button(page, 'Delete Shares').tap();
  await button(page, 'Delete').tap();
  await button(page, 'Restore Shares').tap();
  await button(page, 'Back').tap();
  await expect(tab(page, 'Shares')).toBeVisible();
});

test('an instrument joins a list, or a new one, from its own screen', async ({ page, demo }) => {
  const api = await openList(page, demo, ['A']);
  await row(page, 'A').tap();
  await button(page, 'Add to watchlist').tap();
  await page.getByRole('button', { name: /^Desk/ }).tap();
  await expect(page.getByText('Already in this list.')).toBeVisible();
  await button(page, 'New list').tap();
  await page.getByLabel('List name').fill('Ideas');
  await button(page, 'Create and add').tap();
  await expect(page.getByText('Added A to Ideas')).toBeVisible();
  await button(page, 'Back').tap();
  await tab(page, 'Ideas').tap();
  await expect.poll(() => shownRics(page)).toEqual(['A']);
  expect(await api.storedRics()).toEqual(['A']);
});

test('a phone shows 12 compact rows, and a wide screen the instrument beside them', async ({
  page,
  demo,
}) => {
  await openList(
    page,
    demo,
    Array.from({ length: 20 }, (_, index) => `R${index + 1}`),
  );
  await expect(row(page, 'R12')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 1024, height: 768 });
  await row(page, 'R3').tap();
  await expect(page.getByRole('heading', { name: 'R3' })).toBeVisible();
  await expect(row(page, 'R3')).toHaveAttribute('aria-current', 'true');
  await expect(button(page, 'Create alert')).toBeVisible();
});
