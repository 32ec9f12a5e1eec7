import { button, expect, test } from './support/fixtures.js';
import { centreOf, finger, openList, row, shownRics } from './support/watchlists.js';

test.use({ still: true });

const TICKS = Object.entries({ A: '99', B: '103', C: '101' }).map(([ric, last]) => ({
  ric,
  last,
  previousClose: '100',
}));
const expectOrder = (page, rics) => expect.poll(() => shownRics(page)).toEqual([...rics]);

async function choose(page, name) {
  await page.getByRole('button', { name: /^Sort and filter/ }).tap();
  await page.getByRole('radio', { name }).tap();
  await button(page, 'Close').tap();
}

test('a sort and a filter stick, and the manual order is still there', async ({ page, demo }) => {
  const api = await openList(page, demo, ['A', 'B', 'C'], TICKS);
  await api.addInstruments([{ ric: 'C', assetClass: 'commodity' }]);
  await choose(page, '% change');
  await expectOrder(page, 'BCA');
  await choose(page, '% change');
  await expectOrder(page, 'ACB');

  await page.reload();
  await expectOrder(page, 'ACB');
  await choose(page, 'Equities');
  await expectOrder(page, 'AB');
  await row(page, 'A').press('Alt+ArrowDown');
  await button(page, 'Use my order').tap();
  await expectOrder(page, 'ABC');
  expect(await api.storedRics()).toEqual(['A', 'B', 'C']);
});

test('counts and order follow the stream, but no row moves under a finger', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, ['A', 'B', 'C'], TICKS);
  await choose(page, '% change');
  await expectOrder(page, 'BCA');
  await expect(page.getByText('2 up')).toBeVisible();
  // With no poll answered, only the stream can bring the change.
  await page.route('**/quotes?*', () => {});

  const touch = await finger(page);
  await touch.down(await centreOf(row(page, 'B')));
  await api.tick({ ric: 'A', last: '110' });
  await expect(row(page, 'A')).toContainText('+10.00%');
  await expect(page.getByText('3 up')).toBeVisible();
  expect(await shownRics(page)).toEqual(['B', 'C', 'A']);
  await touch.up();
  await expectOrder(page, 'ABC');
});
