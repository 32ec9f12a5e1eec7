import { button, expect, signIn, tab, test } from './support/fixtures.js';
import { card, publish, restart } from './support/news.js';

test.use({ still: true });

const result = (page, name) => page.getByRole('button', { name });

test('results are grouped, and searches are remembered until forgotten', async ({ page, demo }) => {
  await publish(demo, { headline: 'Halvard Motors recalls a van' });
  await signIn(page, demo);
  await tab(page, 'Search').tap();
  const box = page.getByRole('searchbox');
  await box.fill('eurusd');
  await expect(result(page, /^EUR\/USD.*1\.\d{5}/)).toBeVisible();
  await box.press('Enter');

  await box.fill('halvard');
  await expect(page.getByRole('heading')).toHaveText(['Instruments', 'Companies', 'News']);
  await expect(card(page, 'Halvard Motors recalls a van')).toBeVisible();
  await button(page, 'Show more: Instruments').tap();
  await expect(result(page, /^HAL\w\.DE/)).toHaveCount(9);
  await box.fill('halvrad motors');
  await expect(result(page, /^HAL\w\.DE/)).toHaveCount(1);
  await result(page, /^Halvard Motors Consumer/).tap();
  await expect(tab(page, 'Financials')).toBeVisible();

  await restart(page, demo);
  await tab(page, 'Search').tap();
  await button(page, 'Forget halvrad motors').tap();
  await expect(button(page, 'halvrad motors')).toBeHidden();
  await button(page, 'eurusd').tap();
  await expect(result(page, /^EUR\/USD/)).toBeVisible();
  await button(page, 'Clear').tap();
  await button(page, 'Clear all: Recent').tap();
  await expect(page.getByText('Search everything')).toBeVisible();
});

test('a late reply never replaces a newer one', async ({ page, demo }) => {
  await signIn(page, demo);
  await tab(page, 'Search').tap();
  const held = new Promise((resolve) => page.route(/\/search\?q=gold$/, resolve));
  await page.getByRole('searchbox').fill('gold');
  const late = await held;
  const response = await late.fetch();

  await page.getByRole('searchbox').fill('wheat');
  await expect(result(page, /^WHEAT/)).toBeVisible();
  await late.fulfill({ response });
  await page.waitForTimeout(500);
  await expect(result(page, /^WHEAT/)).toBeVisible();
  await expect(result(page, /^GOLD/)).toHaveCount(0);
});
