import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fmd, launch } from '../server/testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../server/testing/files.js';
import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { centreOf, finger } from './support/watchlists.js';

test.use({ still: true });

async function openCompany(page, name, section) {
  await tab(page, 'Search').tap();
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .tap();
  await tab(page, section).tap();
}

test('check 11: without research, reports are listed as locked and do not open', async ({
  page,
  demo,
}) => {
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await signIn(page, demo, 'basic');
  await openCompany(page, 'Aldermere Bank', 'Research');
  await expect(page.getByText('Locked')).toHaveCount(2);
  await page.getByText('Sector outlook').tap();
  await expect(tab(page, 'Research')).toBeVisible();
  expect(asked.filter((path) => path.startsWith('/report'))).toEqual([]);
});

test('each section lists its records, and an event goes to either calendar', async ({
  page,
  demo,
}) => {
  await signIn(page, demo);
  await openCompany(page, 'Aldermere Bank', 'Ownership');
  await expect(page.getByText('Ossory Pension Trust')).toBeVisible();
  await tab(page, 'Deals').tap();
  await expect(page.getByText('Purchase of Corrin Holdings')).toBeVisible();
  await tab(page, 'Filings').tap();
  await expect(page.getByText('10-K · Annual report').first()).toBeVisible();
  await tab(page, 'Current').tap();
  await expect(page.getByText('No filings of this kind')).toBeVisible();

  await tab(page, 'Events').tap();
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').first().tap();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'SUMMARY:Aldermere Bank: Quarterly results call',
  );

  await button(page, 'Back').tap();
  await tab(page, 'More').tap();
  await tab(page, 'Office calendar').tap();
  await openCompany(page, 'Aldermere Bank', 'Events');
  await button(page, 'Add to calendar').first().tap();
  await expect(page.getByText('Invitation on its way to analyst@example.com')).toBeVisible();
});

test('the strip of sections shows that more lie beyond its edge', async ({ page, demo }) => {
  const cue = (side) => page.getByTestId(`more-${side}`).filter({ visible: true });
  await signIn(page, demo);
  await page.goto(`${demo.url}/app/instrument/ALDB.N`);
  await button(page, 'Company').tap();
  await expect(cue('right')).toHaveCount(1);
  await expect(cue('left')).toHaveCount(0);
  await tab(page, 'Events').tap();
  await expect(cue('left')).toHaveCount(1);
  await expect(cue('right')).toHaveCount(0);
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(cue('left')).toHaveCount(0);
});

test('a narrow statement shows whole columns, before and after a swipe', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await signIn(page, demo);
  await openCompany(page, 'Aldermere Bank', 'Financials');
  await expect(page.getByText('2 of 4 periods')).toBeVisible();
  const figures = page.getByRole('button', { name: /^Revenue, / });
  const window = await page.getByTestId('statement-head').boundingBox();
  const sharesInView = () =>
    figures.evaluateAll(
      (cells, { x, width }) =>
        cells.map((cell) => {
          const { left, right } = cell.getBoundingClientRect();
          const seen = Math.max(0, Math.min(right, x + width) - Math.max(left, x));
          return Math.round((100 * seen) / (right - left));
        }),
      window,
    );
  expect(await sharesInView()).toEqual([100, 100, 0, 0]);

  const touch = await finger(page);
  const start = await centreOf(figures.nth(1));
  await touch.down(start);
  await touch.moveTo({ x: start.x - 80 });
  // A pause, so that the lift is no fling.
  await page.waitForTimeout(300);
  await touch.up();
  await expect.poll(sharesInView).toEqual([0, 100, 100, 0]);
});

test("Apple's imported year and derived fourth quarter are shown", async ({ page }) => {
  test.skip(Boolean(needsSamples.skip), String(needsSamples.skip));
  const data = ['--data', temporaryFolder()];
  await fmd(['import', 'facts', sample('sec-facts/CIK0000320193.json'), ...data]);
  await fmd(['user', 'add', 'analyst', '--status', 'active', '--password-stdin', ...data], {
    input: DEMO_PASSWORD,
  });
  const server = await launch(['serve', ...data]);
  try {
    await signIn(page, server);
    await openCompany(page, 'Apple Inc', 'Financials');
    await expect(button(page, 'Revenue, FY2025, 416,161')).toBeVisible();
    expect(
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
    ).toEqual([]);
    await tab(page, 'Quarterly').tap();
    await button(page, 'Revenue, Q4 FY2025, 102,466, Derived').tap();
    await expect(page.getByText('102,466,000,000 USD')).toBeVisible();
  } finally {
    await server.stop('SIGKILL');
  }
});
