import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { button, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

const ODD = ['A&B.NS', 'EUR=', '^IDX', 'X/Y', '.IDX', '0#CH+', 'ABCb.N'];

async function ingest({ request }, { url, feedKey }, kind, data) {
  const headers = { authorization: `Bearer ${feedKey}` };
  const reply = await request.post(`${url}/ingest/${kind}`, { headers, data });
  expect((await reply.json()).rejected).toEqual([]);
}

test('a link to an instrument opens it, whatever its code (case 13)', async ({ page, demo }) => {
  const listing = { assetClass: 'equity', currency: 'USD', exchange: 'CRYPTO' };
  const instruments = ODD.map((ric, index) => ({ ric, name: `Oddity ${index}`, ...listing }));
  await ingest(page, demo, 'instruments', { instruments });
  await signIn(page, demo);
  for (const { ric, name } of instruments) {
    await page.goto(`${demo.url}/app/instrument/${encodeURIComponent(ric)}`);
    await expect(page.getByText(name).first()).toBeVisible();
  }
  await button(page, 'Back').tap();
  await expect(tab(page, 'Watchlists')).toHaveAttribute('aria-selected', 'true');
});

test('a link to a story waits through sign-in, and not for the next user', async ({
  page,
  demo,
}) => {
  const credentials = { userId: 'analyst', password: DEMO_PASSWORD };
  const { accessToken } = await (
    await page.request.post(`${demo.url}/auth/token`, { data: credentials })
  ).json();
  const headers = { authorization: `Bearer ${accessToken}` };
  const [story] = (await (await page.request.get(`${demo.url}/news?limit=1`, { headers })).json())
    .stories;

  await page.goto(`${demo.url}/app/story/${story.id}`);
  await page.getByRole('button', { name: /^analyst/ }).tap();
  await expect(page.getByRole('heading', { name: story.headline })).toBeVisible();

  await button(page, 'Back').tap();
  await tab(page, 'More').tap();
  await button(page, 'Sign out').tap();
  await page.getByRole('button', { name: /^fresh/ }).tap();
  await expect(tab(page, 'Watchlists')).toHaveAttribute('aria-selected', 'true');
});

test("the browser's Back and reload keep to the app's screens", async ({ page, demo }) => {
  await signIn(page, demo);
  await tab(page, 'Search').tap();
  await page.getByRole('searchbox').fill('ALDB.N');
  await page
    .getByRole('button', { name: /^ALDB\.N/ })
    .last()
    .tap();
  await button(page, 'Company').tap();
  await expect(page).toHaveURL(/\/app\/company\/[^/?]+$/);
  await page.goBack();
  await expect(button(page, 'Create alert')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Create alert')).toBeVisible();

  await page.goto(`${demo.url}/app/no/such/screen`);
  await expect(tab(page, 'Watchlists')).toHaveAttribute('aria-selected', 'true');
});
