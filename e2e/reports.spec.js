import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fmd, launch } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';
import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { JAPANESE, makeReport } from './support/report.js';

const PAGES = 300;
let server;
let pdf;

test.use({ deviceScaleFactor: 3 });

test.beforeAll(async () => {
  const folder = temporaryFolder();
  const data = ['--data', folder];
  const [filings, report] = ['filings.json', 'report.pdf'].map((name) => join(folder, name));
  pdf = Buffer.from(await makeReport(PAGES));
  await writeFile(report, pdf);
  await writeFile(filings, '{"cik":7,"name":"Tarn","filings":{"recent":{"accessionNumber":[]}}}');
  await fmd(['import', 'filings', filings, ...data]);
  const details = ['--title', 'Outlook: 2027', '--broker', 'Linnet', '--published', '2027-01-04'];
  await fmd(['import', 'report', report, '--company', '7', ...details, ...data]);
  const rights = ['--entitlements', 'research,research_share'];
  await fmd(['user', 'add', 'analyst', ...rights, '--password-stdin', ...data], {
    input: DEMO_PASSWORD,
  });
  server = await launch(['serve', ...data]);
});

test.afterAll(() => server.stop('SIGKILL'));

async function openReport(page) {
  await signIn(page, server);
  await page.goto(`${server.url}/app/company/0000000007`);
  await tab(page, 'Research').tap();
  await page.getByText('Outlook: 2027').tap();
  return page.frameLocator('iframe');
}

const firstPage = (viewer) => viewer.locator('.page').first();
const widthOf = async (viewer) => (await firstPage(viewer).boundingBox()).width;

test('a report is drawn in the app, with its Japanese text and JPEG 2000 picture (case 40)', async ({
  page,
}) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  const viewer = await openReport(page);
  await expect(firstPage(viewer)).toContainText(JAPANESE);
  await expect(viewer.getByText('Part 3.')).toBeAttached();
  const middle = (canvas) => [
    ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
  ];
  await expect
    .poll(() => firstPage(viewer).locator('canvas').first().evaluate(middle))
    .toEqual([255, 0, 0, 255]);
  expect(downloads).toEqual([]);
});

test('a long report keeps only a few pages in memory, also zoomed in', async ({ page }) => {
  const viewer = await openReport(page);
  const drawn = () =>
    viewer.locator('canvas').evaluateAll((all) => all.map((each) => each.width * each.height));
  for (let step = 0; step < 3; step += 1) await button(viewer, 'Zoom in').tap();
  for (let number = 20; number <= PAGES; number += 20) {
    await viewer
      .locator(`.page[data-page-number="${number}"]`)
      .evaluate((each) => each.scrollIntoView());
    await expect(viewer.getByText(`Part ${number}.`)).toBeAttached();
  }
  await expect(viewer.locator('output')).toHaveText(`${PAGES} / ${PAGES}`);
  const pixels = await drawn();
  expect(pixels.length).toBeLessThan(15);
  expect(pixels.reduce((sum, each) => sum + each) * 4).toBeLessThan(128 * 2 ** 20);
});

test('a pinch zooms the page, and the button brings it back to the width', async ({ page }) => {
  const viewer = await openReport(page);
  await expect(viewer.getByText('Part 1.')).toBeAttached();
  const fitted = await widthOf(viewer);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, apart) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map((side, id) => ({ id, x: 195, y: 400 + side * apart })) : [],
    });
  await touch('touchStart', 40);
  for (let apart = 60; apart <= 160; apart += 20) await touch('touchMove', apart);
  await touch('touchEnd');
  await expect.poll(() => widthOf(viewer)).toBeGreaterThan(fitted * 1.4);
  while (await button(viewer, 'Zoom out').isEnabled()) await button(viewer, 'Zoom out').tap();
  // pdf.js rounds a page's width down, by up to eight pixels until it is drawn again.
  expect((await widthOf(viewer)) / fitted).toBeCloseTo(1, 1);
});

test('sharing gives the very file, named for the report', async ({ page }) => {
  await openReport(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share or open in').tap(),
  ]);
  expect(download.suggestedFilename()).toBe('Outlook 2027.pdf');
  expect(await readFile(await download.path())).toEqual(pdf);
});

test('a report that does not arrive offers Retry', async ({ page }) => {
  await page.route('**/report-viewer/pdf?*', (route) => route.abort(), { times: 1 });
  const viewer = await openReport(page);
  await expect(page.getByText('Data temporarily unavailable')).toBeVisible();
  await button(page, 'Retry').tap();
  await expect(viewer.getByText('Part 1.')).toBeAttached();
});
