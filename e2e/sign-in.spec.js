import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { fmd, launch } from '../server/testing/cli.js';
import { temporaryFolder } from '../server/testing/files.js';
import { button, enterCredentials, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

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
  await expect(page.getByText('try an account')).toBeVisible();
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

test('a question does not outlast its session', async ({ page, demo }) => {
  await page.clock.install();
  await signIn(page, demo);
  await button(page, 'List menu').tap();
  await button(page, 'Manage lists').tap();
  await button(page, 'Delete Currencies').tap();
  await page.context().clearCookies();
  await page.clock.fastForward('02:00:00');
  await expect(page.getByLabel('User ID')).toHaveValue('analyst');
  await expect(page.getByRole('dialog')).toBeHidden();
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

test("closing the organisation's page cancels, and it can be opened again", async ({
  page,
  demo,
}) => {
  await page.goto(demo.url);
  await page.getByLabel('User ID').fill('sso');
  const [first] = await Promise.all([page.waitForEvent('popup'), button(page, 'Next').tap()]);
  await first.getByLabel('Account').waitFor();
  await first.close();
  await expect(page.getByText('Sign-in was cancelled.')).toBeVisible();
  const [second] = await Promise.all([page.waitForEvent('popup'), button(page, 'Continue').tap()]);
  await button(second, 'Continue').click({ noWaitAfter: true });
  await expect(tab(page, 'Watchlists')).toBeVisible();
});

test('a wrong code is named, and the mailed one signs in', async ({ page, demo }) => {
  const folder = /Mail is written to (.+)/.exec(demo.output)[1];
  async function mailedCode() {
    const [name] = await readdir(folder).catch(() => []);
    const mail = name && (await simpleParser(await readFile(join(folder, name))));
    return /code is (\w{4})/.exec(mail?.text)?.[1];
  }
  await page.goto(demo.url);
  await page.getByLabel('User ID').fill('otp');
  await button(page, 'Next').tap();
  const field = page.getByLabel('Code from your email');
  await field.pressSequentially('0000');
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await expect.poll(mailedCode).toBeTruthy();
  await field.pressSequentially((await mailedCode()).toLowerCase());
  await expect(tab(page, 'Watchlists')).toBeVisible();
});

test('a sign-out that did not reach the server ends the session at the next start', async ({
  page,
  demo,
}) => {
  const refresh = async () =>
    (await page.request.post(`${demo.url}/auth/refresh`, { data: { cookie: true } })).status();
  await signIn(page, demo);
  await page.route('**/auth/sign-out', (route) => route.abort());
  await tab(page, 'More').tap();
  await button(page, 'Sign out').tap();
  await expect(page.getByLabel('User ID')).toHaveValue('');
  expect(await refresh()).toBe(200);
  await page.unrouteAll();
  await page.reload();
  await expect.poll(refresh).toBe(401);
});

test('a suspension while the app is open leads to No-access, and a renewal back', async ({
  page,
}) => {
  const data = ['--data', temporaryFolder()];
  const setStatus = (status) => fmd(['user', 'set', 'analyst', '--status', status, ...data]);
  await fmd(['user', 'add', 'analyst', '--password-stdin', ...data], { input: DEMO_PASSWORD });
  const server = await launch(['serve', ...data]);
  try {
    await signIn(page, server);
    await setStatus('suspended');
    await expect(page.getByText('The subscription of analyst is suspended')).toBeVisible();
    await setStatus('active');
    await expect(async () => {
      await button(page, 'Check again')
        .tap({ timeout: 1000 })
        .catch(() => {});
      await expect(tab(page, 'Watchlists')).toBeVisible({ timeout: 2000 });
    }).toPass();
  } finally {
    await server.stop('SIGKILL');
  }
});
