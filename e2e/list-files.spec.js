import { readFile } from 'node:fs/promises';
import { needsSamples, sample } from '../server/testing/files.js';
import { button, expect, test } from './support/fixtures.js';
import { openList, shownRics } from './support/watchlists.js';

test.use({ still: true });

async function fromMenu(page, entry) {
  await button(page, 'List menu').tap();
  await button(page, entry).tap();
}

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').tap();
  await (await chooser).setFiles(file);
}

test('pasted symbols are previewed and added, and the export reads back', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, ['A']);
  await api.addInstruments([{ ric: 'B', name: '=1+1' }]);
  await fromMenu(page, 'Import symbols');
  await page.getByRole('textbox', { name: 'Symbols' }).fill('b, NOPE\nOANDA:EURUSD A');
  await button(page, 'Find matches').tap();
  await expect(page.getByText('2 left out')).toBeVisible();
  await button(page, 'Add 2 to the list').tap();
  await expect.poll(() => shownRics(page)).toEqual(['A', 'B', 'EUR/USD']);
  await expect(page.getByText('=1+1')).toBeVisible();

  const saving = page.waitForEvent('download');
  await fromMenu(page, 'Export as CSV');
  const download = await saving;
  expect(download.suggestedFilename()).toBe('Desk.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(`B,"'=1+1",equity,USD`);

  await fromMenu(page, 'Import symbols');
  await chooseFile(page, await download.path());
  await expect(page.getByText('3 left out')).toBeVisible();
  await expect(page.getByText('Already in this list')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test("TradingView's files add only what is listed where they say", async ({ page, demo }) => {
  test.skip(Boolean(needsSamples.skip), 'The samples are absent.');
  const api = await openList(page, demo, ['A']);
  await api.addInstruments(['GOOG', 'BIIB', 'GAS'].map((ric) => ({ ric, exchange: 'XNAS' })));
  await fromMenu(page, 'Import symbols');
  await chooseFile(page, sample('watchlists/tradingview-top-vn.txt'));
  await expect(page.getByText('45 left out')).toBeVisible();
  await chooseFile(page, sample('watchlists/tradingview-sections.txt'));
  await expect(page.getByText(`${45 + 67 - 2} left out`)).toBeVisible();
  await button(page, 'Add 2 to the list').tap();
  await expect.poll(api.storedRics).toEqual(['A', 'GOOG', 'BIIB']);
});
