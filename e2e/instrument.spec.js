import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fmd, launch } from '../server/testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../server/testing/files.js';
import { touchChart } from './support/charts.js';
import { button, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

async function openInstrument(page, server, ric) {
  await signIn(page, server);
  await page.goto(`${server.url}/app/instrument/${encodeURIComponent(ric)}`);
}

test('the last point moves with the stream, and a range compares in percent', async ({
  page,
  demo,
  request,
}) => {
  await openInstrument(page, demo, 'ALDB.N');
  const chart = page.getByRole('img', { name: /ALDB\.N 1D chart/ });
  await expect(page.getByText(/Previous close [\d.]+$/)).toBeVisible();
  await expect(page.getByText('Live', { exact: true }).last()).toBeVisible();

  await request.post(`${demo.url}/ingest/ticks`, {
    headers: { authorization: `Bearer ${demo.feedKey}` },
    data: { ticks: [{ ric: 'ALDB.N', last: '432.10', asOf: new Date().toISOString() }] },
  });
  await expect(chart.getByText('432.10')).toBeVisible();

  await tab(page, '1Y').tap();
  await button(page, 'Compare').tap();
  await page.getByPlaceholder('Symbol or name').fill('GOLD');
  await page.getByRole('button', { name: /^GOLD/ }).last().tap();
  await expect(page.getByText(/^GOLD [+−]?[\d,.]+%$/)).toBeVisible();
  await button(page, 'Stop comparing').tap();
  await expect(page.getByRole('img', { name: /ALDB\.N 1Y chart, \+/ })).toBeVisible();
});

test('a tap right after a flick across the chart is not lost', async ({ page, demo }) => {
  await openInstrument(page, demo, 'ALDB.N');
  const chart = page.getByRole('img', { name: /1D chart/ });
  const finger = await touchChart(page, await chart.boundingBox(), 0.8);
  for (const share of [0.75, 0.7]) await finger.moveTo(share);
  await Promise.all([...[0.5, 0.3, 0.1].map(finger.moveTo), finger.lift()]);
  await tab(page, '1Y').tap();
  await expect(page.getByRole('img', { name: /1Y chart/ })).toBeVisible();
});

test("Apple's imported five years follow the finger, and lead to its accounts", async ({
  page,
}) => {
  test.skip(Boolean(needsSamples.skip), String(needsSamples.skip));
  const data = ['--data', temporaryFolder()];
  await fmd([
    'import',
    'instruments',
    sample('instruments/company_tickers_exchange.json'),
    ...data,
  ]);
  await fmd(['import', 'bars', sample('bars/stooq-aapl_us_d.csv'), '--ric', 'AAPL', ...data]);
  await fmd(['import', 'facts', sample('sec-facts/CIK0000320193.json'), ...data]);
  await fmd(['user', 'add', 'analyst', '--status', 'active', '--password-stdin', ...data], {
    input: DEMO_PASSWORD,
  });
  const server = await launch(['serve', ...data]);
  try {
    await openInstrument(page, server, 'AAPL');
    await tab(page, '5Y').tap();
    const chart = page.getByRole('img', { name: /AAPL 5Y chart, \+/ });
    await expect(chart.getByText('269.48')).toBeVisible();
    await expect(page.getByText('3 Feb 2021 – 3 Feb 2026')).toBeVisible();
    await expect(page.getByText('3.96T USD')).toBeVisible();

    const finger = await touchChart(page, await chart.boundingBox(), 0.5);
    for (const share of [0.45, 0.4, 0.25]) await finger.moveTo(share);
    await expect(page.getByText(/^\d+ \w{3} 2022$/)).toBeVisible();
    await expect(page.getByTestId('crosshair')).toBeVisible();
    await finger.lift();
    await expect(page.getByTestId('crosshair')).toBeHidden();

    await button(page, 'Company').tap();
    await tab(page, 'Financials').tap();
    await expect(button(page, 'Revenue, FY2025, 416,161')).toBeVisible();
    await button(page, 'Diluted EPS, FY2019, 2.97, Restated').scrollIntoViewIfNeeded();
    await expect(page.getByText('FY2019', { exact: true })).toBeInViewport();
    await expect(button(page, 'Chart Diluted EPS')).toBeInViewport();
    await tab(page, 'Quarterly').tap();
    await button(page, 'Revenue, Q4 FY2025, 102,466, Derived').tap();
    await expect(page.getByText('102,466,000,000 USD')).toBeVisible();
    await expect(page.getByText('−313,695,000,000')).toBeVisible();
  } finally {
    await server.stop('SIGKILL');
  }
});
