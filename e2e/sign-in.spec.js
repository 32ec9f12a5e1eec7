import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { button, enterCredentials, expect, signIn, tab, test } from './support/fixtures.js';

test('check 2: an account with no subscription sees No-access and asks for no data', async ({
  page,
  demo,
}) => {
  const calls = new Set();
  page.on('request', (request) => calls.add(new URL(request.url()).pathname));
  page.on('websocket', () => calls.add('/stream'));
  await enterCredentials(page, demo, 'lapsed');
  await expect(page.getByText('A subscription is needed')).toBeVisible();
  const allowed = /^\/($|app\/|auth\/|me$|health$|demo\/|favicon)/;
  expect([...calls].filter((path) => !allowed.test(path))).toEqual([]);
  await button(page, 'Sign out').tap();
  await expect(page.getByLabel('User ID')).toBeVisible();
});

test('an unknown ID and a wrong password are each named', async ({ page, demo }) => {
  await enterCredentials(page, demo, 'analyst', 'not the password');
  await expect(page.getByText('That password is not right.')).toBeVisible();
  await button(page, 'Back').tap();
  await page.getByLabel('User ID').fill('nobody');
  await button(page, 'Next').tap();
  await expect(page.getByText("We couldn't find that User ID.")).toBeVisible();
});

test('a session survives a reload, and a refused refresh keeps the User ID', async ({
  page,
  demo,
}) => {
  await signIn(page, demo);
  await page.reload();
  await expect(tab(page, 'Watchlists')).toBeVisible();
  await page.context().clearCookies();
  await page.reload();
  await expect(page.getByLabel('User ID')).toHaveValue('analyst');
});

async function signOnAs(page, { url }, account) {
  await page.goto(url);
  await page.getByLabel('User ID').fill('sso');
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Next').tap()]);
  await popup.getByLabel('Account').fill(account);
  await button(popup, 'Continue').click({ noWaitAfter: true });
}

test("check 1: a single sign-on ID opens the organisation's page, then Watchlists", async ({
  page,
  demo,
}) => {
  await signOnAs(page, demo, 'sso');
  await expect(tab(page, 'Watchlists')).toBeVisible();
});

test('signing on as someone else is refused', async ({ page, demo }) => {
  await signOnAs(page, demo, 'analyst');
  await expect(
    page.getByText('You signed in as someone other than the User ID entered.'),
  ).toBeVisible();
});

test("a tab never acts with another user's cookie", async ({ page, demo }) => {
  await signIn(page, demo);
  const data = { userId: 'fresh', password: DEMO_PASSWORD, cookie: true };
  await page.request.post(`${demo.url}/auth/token`, { data });
  await page.reload();
  await expect(page.getByLabel('User ID')).toHaveValue('analyst');
});
