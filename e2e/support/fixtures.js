import { test as base, expect } from '@playwright/test';
import { DEMO_PASSWORD } from '../../server/demo/accounts.js';
import { launch } from '../../server/testing/cli.js';

export { expect };

/** `demo` is a fresh stand-in, `{ url, feedKey }`. `test.use({ still: true })` stops its prices. */
export const test = base.extend({
  still: [false, { option: true }],
  async demo({ still }, use) {
    const server = await launch(['demo', '--memory', ...(still ? ['--still'] : [])]);
    await use(server);
    await server.stop('SIGKILL');
  },
  /** A page of another browser profile. */
  async secondDevice({ browser }, use) {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export async function enterCredentials(page, { url }, userId, password = DEMO_PASSWORD) {
  await page.goto(url);
  await page.getByLabel('User ID').fill(userId);
  await button(page, 'Next').tap();
  await page.getByLabel('Password').fill(password);
  await button(page, 'Sign in').tap();
}

export async function signIn(page, server, userId = 'analyst', password = undefined) {
  await enterCredentials(page, server, userId, password);
  await expect(tab(page, 'Watchlists')).toBeVisible();
}
