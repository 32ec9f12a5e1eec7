import { button, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

/** Headless Chromium shows no system notifications, so they are recorded instead. */
const recordNotifications = (page, permission) =>
  page.addInitScript((state) => {
    window.shown = [];
    window.Notification = class {
      static permission = state;
      static requestPermission = async () => state;
      constructor(title) {
        this.title = title;
        window.shown.push(this);
      }
      close() {}
    };
  }, permission);

const shownTitles = (page) => page.evaluate(() => window.shown.map(({ title }) => title));
const openAlerts = (page) => button(page, 'Open alerts').tap();

async function startRule(page, threshold) {
  await openAlerts(page);
  await button(page, 'New alert').tap();
  await button(page, 'Instrument: Choose').tap();
  await page.getByPlaceholder('Symbol or name').fill('EUR/USD');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^EUR\/USD/ })
    .tap();
  await page.getByLabel('Threshold').fill(threshold);
}

async function sendPrices({ url, feedKey }, ...prices) {
  const asOf = new Date().toISOString();
  const response = await fetch(`${url}/ingest/ticks`, {
    method: 'POST',
    headers: { authorization: `Bearer ${feedKey}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ticks: prices.map((last) => ({ ric: 'EUR/USD', last, asOf })) }),
  });
  expect((await response.json()).rejected).toEqual([]);
}

test('check 7: "above 0" is refused, and denied permission shows the banner', async ({
  page,
  demo,
}) => {
  await recordNotifications(page, 'denied');
  await signIn(page, demo, 'fresh');
  await startRule(page, '0');
  await button(page, 'Save alert').tap();
  await expect(page.getByText('The threshold must be above 0.')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByText('No alerts yet')).toBeVisible();

  await button(page, 'New alert').tap();
  await page.getByLabel('Threshold').fill('1,5');
  await button(page, 'Save alert').tap();
  await expect(page.getByRole('switch', { name: /EUR\/USD above 1\.5/ })).toBeChecked();
  await expect(page.getByText(/Notifications are off/)).toBeVisible();
});

test('check 8: one push on each device, a tap opens the instrument, and history has one entry', async ({
  page,
  secondDevice,
  demo,
}) => {
  for (const device of [page, secondDevice]) {
    await recordNotifications(device, 'granted');
    await signIn(device, demo, 'fresh');
  }
  await startRule(page, '1.5');
  await button(page, 'Save alert').tap();
  await expect(page.getByText(/^Armed/)).toBeVisible();
  await secondDevice.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await sendPrices(demo, '1.51', '1.49', '1.52');
  for (const device of [page, secondDevice]) {
    await expect.poll(() => shownTitles(device)).toEqual([expect.stringMatching(/above 1\.5/)]);
  }
  await expect(page.getByText(/^Cooling until/)).toBeVisible();
  await page.evaluate(() => window.shown[0].onclick());
  await expect(button(page, 'Create alert')).toBeVisible();
  await button(page, 'Back').tap();
  await tab(page, 'History').tap();
  await expect(page.getByText('Push shown · Email sent')).toHaveCount(1);
  expect(await shownTitles(page)).toHaveLength(1);
});
