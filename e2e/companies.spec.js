import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fmd, launch } from '../server/testing/cli.js';
import { needsSamples, sample, temporaryFolder } from '../server/testing/files.js';
import { button, expect, signIn, tab, test } from './support/fixtures.js';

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
  await signIn(page, demo, 'basic');
  await openCompany(page, 'Aldermere Bank', 'Research');
  await expect(page.getByText('Locked')).toBeVisible();
  await page.getByText('Sector outlook').tap();
  await expect(tab(page, 'Research')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a report is drawn inside the app (case 40), and an event downloads', async ({
  page,
  demo,
}) => {
  await signIn(page, demo);
  await openCompany(page, 'Aldermere Bank', 'Events');
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').first().tap();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'SUMMARY:Aldermere Bank: Quarterly results call',
  );

  await tab(page, 'Research').tap();
  await page.getByText('Sector outlook').tap();
  await expect(page.frameLocator('iframe').locator('canvas').first()).toContainText(
    'Sector outlook',
  );
  await expect(button(page, 'Share or open in')).toBeVisible();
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
