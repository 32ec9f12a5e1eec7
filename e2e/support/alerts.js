import { launch } from '../../server/testing/cli.js';
import { startMailServer } from '../../server/testing/mail.js';
import { test as base, button, expect } from './fixtures.js';
import { openProfile } from './profile.js';

/** `demo` is still, and sends its mail to `smtp`. `openDevice()` gives a device that allows push. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async smtp({}, use) {
    const cleanUps = [];
    await use(await startMailServer({ after: (cleanUp) => cleanUps.push(cleanUp) }));
    await cleanUps[0]();
  },
  async demo({ smtp }, use) {
    const env = { FMD_SMTP_URL: smtp.url };
    const server = await launch(['demo', '--memory', '--still'], { env });
    await use(server);
    await server.stop('SIGKILL');
  },
  async openDevice({ demo }, use) {
    const devices = [];
    await use(async () => {
      devices.push(await openProfile(demo.url));
      return devices.at(-1);
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});

async function ingest({ url, feedKey }, path, body) {
  const response = await fetch(`${url}/ingest/${path}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${feedKey}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  expect((await response.json()).rejected).toEqual([]);
}

export function sendPrices(demo, ric, ...prices) {
  const asOf = new Date().toISOString();
  const ticks = prices.map((last) => ({ ric, last, asOf, previousClose: '100' }));
  return ingest(demo, 'ticks', { ticks });
}

export function sendStory(demo, headline) {
  const story = { id: headline, source: 'Test Wire', sourceType: 'newswire', headline };
  return ingest(demo, 'news', { stories: [story] });
}

/** Adds the equity ZZA, which never closes, at 100. */
export async function addEquity(demo) {
  const equity = { assetClass: 'equity', currency: 'USD', exchange: 'CRYPTO' };
  await ingest(demo, 'instruments', {
    instruments: [{ ric: 'ZZA', name: 'Zed Works', decimals: 2, ...equity }],
  });
  await sendPrices(demo, 'ZZA', '100');
}

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function openEditor(page) {
  await button(page, 'Open alerts').click();
  await button(page, 'New alert').click();
}

export async function startLevel(page, threshold) {
  await openEditor(page);
  await button(page, 'Instrument: Choose').click();
  await page.getByPlaceholder('Symbol or name').fill('ZZA');
  await page.getByRole('dialog').getByRole('button', { name: /^ZZA/ }).click();
  await page.getByLabel('Threshold').fill(threshold);
}

export async function saveLevel(page, threshold) {
  await startLevel(page, threshold);
  await button(page, 'Save alert').click();
  await expect(page.getByText(/^Armed · /)).toBeVisible();
}
