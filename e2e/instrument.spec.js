import { button, expect, signIn, tab, test } from './support/fixtures.js';

test('a five-year chart follows the finger, and compares in percent', async ({ page, demo }) => {
  await signIn(page, demo);
  await tab(page, 'Search').tap();
  await page.getByRole('searchbox').fill('ALDB.N');
  await page
    .getByRole('button', { name: /^ALDB\.N/ })
    .first()
    .tap();
  await expect(page.getByLabel(/ALDB\.N 1D chart/)).toBeVisible();

  await tab(page, '5Y').tap();
  const chart = page.getByLabel(/ALDB\.N 5Y chart/);
  const readout = page.getByText(/^\d+ \w{3} \d{4} · /);
  const year = async () => Number(/\d{4}/.exec(await readout.textContent()));
  const latest = await year();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width * 0.6, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.4, y + height / 2);
  await expect.poll(year).toBeLessThan(latest - 1);
  await page.mouse.up();
  await expect.poll(year).toBeGreaterThanOrEqual(latest);

  await button(page, 'Compare').tap();
  await page.getByPlaceholder('Symbol or name').fill('GOLD');
  await page.getByRole('button', { name: /^GOLD/ }).last().tap();
  await expect(page.getByText(/^GOLD [+−]?[\d,.]+%$/)).toBeVisible();
});
