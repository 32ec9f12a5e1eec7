import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import {
  addEquity,
  choose,
  openEditor,
  saveLevel,
  sendPrices,
  sendStory,
  startLevel,
  test,
} from './support/alerts.js';
import { button, expect, signIn, tab } from './support/fixtures.js';

const LEVEL = { kind: 'price', ric: 'ZZA', condition: 'above', threshold: '105' };

/** Gives `put(path, record)`, which creates a record as another device of the user would. */
async function anotherDevice(request, { url }) {
  const data = { userId: 'fresh', password: DEMO_PASSWORD };
  const { accessToken } = await (await request.post(`${url}/auth/token`, { data })).json();
  const headers = { authorization: `Bearer ${accessToken}` };
  return async (path, record) => {
    const options = { headers, data: { version: 0, ...record } };
    expect((await request.put(`${url}${path}/${randomUUID()}`, options)).ok()).toBe(true);
  };
}

test.beforeEach(async ({ page, demo }) => {
  await addEquity(demo);
  await signIn(page, demo, 'fresh');
});

test('check 7: "above 0" shows an error and saves nothing', async ({ page }) => {
  await startLevel(page, '0');
  await button(page, 'Save alert').tap();
  await expect(page.getByText('The threshold must be above 0.')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByText('No alerts yet')).toBeVisible();
});

test('the editor shows the live price, warns when it already holds, and reads a decimal comma (case 16)', async ({
  page,
  demo,
}) => {
  await startLevel(page, '100,75');
  await expect(page.getByText('The price is 0.75% away.')).toBeVisible();
  await sendPrices(demo, 'ZZA', '101.20');
  await expect(page.getByText('101.20', { exact: true })).toBeVisible();
  await expect(page.getByText(/already true/)).toBeVisible();
  await choose(page, 'Below');
  await button(page, 'Save alert').tap();

  const row = page.getByRole('button', { name: /^ZZA below 100\.75/ });
  await expect(row).toContainText('Armed · 0.44% away, last 101.20');
  await row.tap();
  await expect(page.getByLabel('Threshold')).toHaveValue('100.75');
  await button(page, '−5%').tap();
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await button(page, 'Save alert').tap();
  await page.getByRole('button', { name: /^ZZA below 96\.14/ }).tap();
  await button(page, 'Delete alert').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('No alerts yet')).toBeVisible();
});

test('with push denied there is a banner, history and email work, and read marks reach another device', async ({
  page,
  secondDevice,
  demo,
  smtp,
}) => {
  await signIn(secondDevice, demo, 'fresh');
  await button(secondDevice, 'Open alerts').tap();
  await saveLevel(page, '105');
  await expect(page.getByText('Notifications are off on this device')).toBeVisible();
  await expect(secondDevice.getByRole('switch', { name: 'ZZA above 105.00' })).toBeChecked();

  smtp.refuse(451);
  await sendPrices(demo, 'ZZA', '106');
  await expect(button(page, 'Open')).toBeVisible();
  await expect(tab(secondDevice, 'History · 1 new')).toBeVisible();
  await button(page, 'Open alerts').tap();
  await expect(page.getByText('Push not shown · Email sent')).toBeVisible();
  await button(page, 'Mark all read').tap();
  await expect(tab(secondDevice, 'History')).toBeVisible();
});

test('offline, a toggle shows as pending and a new rule is kept as a draft', async ({
  page,
  context,
}) => {
  await saveLevel(page, '105');
  await startLevel(page, '110');
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await button(page, 'Save alert').tap();
  await expect(page.getByText(/needs a connection\. Your draft is kept/)).toBeVisible();
  await button(page, 'Back').tap();
  await page.getByRole('switch').tap();
  await expect(page.getByText('Pending · not sent yet')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Off', { exact: true }).first()).toBeVisible();
  await page.reload();
  await openEditor(page);
  await expect(page.getByLabel('Threshold')).toHaveValue('110');
  await button(page, 'Save alert').tap();
  await expect(page.getByText('2 of 100 alerts')).toBeVisible();
});

test('the refusal to save offline goes when the connection is back', async ({ page, context }) => {
  const refusal = page.getByText(/needs a connection/);
  await startLevel(page, '110');
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await button(page, 'Save alert').tap();
  await expect(refusal).toBeVisible();
  await context.setOffline(false);
  await expect(refusal).toBeHidden();
});

test('a level typed here is not saved as the percentage of a rule changed elsewhere', async ({
  page,
  demo,
  secondDevice,
}) => {
  const openRule = (device) => device.getByRole('button', { name: /^ZZA above 105/ }).click();
  await saveLevel(page, '105');
  await openRule(page);
  await page.getByLabel('Threshold').fill('40');

  await signIn(secondDevice, demo, 'fresh');
  await tab(secondDevice, 'Alerts').click();
  await openRule(secondDevice);
  await choose(secondDevice, '% move');
  await secondDevice.getByLabel('Threshold').fill('3');
  await button(secondDevice, 'Save alert').click();
  await expect(page.getByText('ZZA moves 3%')).toBeAttached();

  await button(page, 'Save alert').tap();
  await expect(page.getByText('Updated from another device')).toBeVisible();
  await expect(page.getByLabel('Threshold')).toHaveValue('3');
  await expect(page.getByRole('radio', { name: '% move' })).toBeChecked();
  await button(page, 'Back').tap();
  await expect(page.getByText('ZZA moves 3%')).toBeVisible();
});

test('a fire opens on top of the instrument being read, which Back returns to', async ({
  page,
  demo,
}) => {
  await saveLevel(page, '105');
  await page.goto(`${demo.url}/app/instrument/ALDB.N`);
  await tab(page, '1Y').tap();
  await sendPrices(demo, 'ZZA', '106');
  await button(page, 'Open').tap();
  await expect(page.getByRole('heading', { name: 'ZZA' })).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByRole('img', { name: /1Y chart, / })).toBeVisible();
});

test('a news rule previews its matches, and its fire opens the story', async ({ page, demo }) => {
  await sendStory(demo, 'Zeppelin orders climb');
  await openEditor(page);
  await choose(page, 'News');
  await button(page, 'Save alert').tap();
  await expect(page.getByText(/^Add a keyword/)).toBeVisible();
  await page.getByLabel('Keywords').fill('zeppelin, airship');
  await expect(page.getByText(/^Matches 1 of the last/)).toBeVisible();
  await expect(page.getByText('Zeppelin orders climb')).toBeVisible();
  await button(page, 'Save alert').tap();
  await expect(page.getByText('Armed', { exact: true }).first()).toBeVisible();

  await sendStory(demo, 'Airship maker names a chief');
  await sendStory(demo, 'Airship hangar opens');
  await expect(page.getByText(/1 more to follow/)).toBeVisible();
  await tab(page, 'History · 1 new').tap();
  await page.getByRole('button', { name: /^Airship maker/ }).tap();
  await expect(page.getByRole('heading', { name: 'Airship maker names a chief' })).toBeVisible();
});

test('one rule watches a whole watchlist', async ({ page, request, demo }) => {
  const put = await anotherDevice(request, demo);
  await put('/watchlists', { name: 'Makers', items: [{ ric: 'ZZA', position: 0 }] });
  await expect(page.getByText('Zed Works')).toBeVisible();
  await openEditor(page);
  await choose(page, '% move');
  await choose(page, 'A whole watchlist');
  await button(page, '5%').tap();
  await button(page, 'Save alert').tap();
  await expect(page.getByText('Armed · following 1 in the list')).toBeVisible();
  await sendPrices(demo, 'ZZA', '94');
  await tab(page, 'History · 1 new').tap();
  await expect(page.getByRole('button', { name: /^ZZA −6\.00% on the day/ })).toBeVisible();
});

test('at 100 rules the editor says so before anything is typed', async ({
  page,
  request,
  demo,
}) => {
  const put = await anotherDevice(request, demo);
  for (let count = 1; count < 100; count++) await put('/alerts/rules', LEVEL);
  await put('/alerts/rules', { ...LEVEL, threshold: '200' });
  await button(page, 'Open alerts').tap();
  await expect(page.getByText('ZZA above 200.00')).toBeVisible();
  await button(page, 'New alert').tap();
  await expect(page.getByText(/up to 100 alerts/)).toBeVisible();
});
