import AxeBuilder from '@axe-core/playwright';
import { findSpoiledText } from './support/clipping.js';
import { button, enterCredentials, expect, signIn, test } from './support/fixtures.js';
import { tour } from './support/tour.js';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const LARGE_FONT_PX = 26;

test.use({ still: true });
test.describe.configure({ mode: 'parallel', timeout: 900_000 });

async function visitEveryScreen(page, demo, inspect) {
  for (const [userId, shows] of [
    [null, button(page, 'Next')],
    ['analyst', page.getByLabel('Password', { exact: true })],
    ['otp', page.getByRole('button', { name: /new code/i })],
  ]) {
    await page.goto(demo.url);
    if (userId) {
      await page.getByLabel('User ID').fill(userId);
      await button(page, 'Next').tap();
    }
    await shows.waitFor();
    await inspect(`Sign-in, ${userId ?? 'User ID'}`);
  }
  await enterCredentials(page, demo, 'lapsed');
  await button(page, 'Check again').waitFor();
  await inspect('No access');
  await button(page, 'Sign out').tap();
  await button(page, 'Next').waitFor();

  await signIn(page, demo);
  await tour(page, demo, inspect);
}

async function expectWholeText(page, screen) {
  expect.soft(await page.evaluate(findSpoiledText), screen).toEqual([]);
}

test('every screen passes axe in both themes, and fits a narrow phone', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await visitEveryScreen(page, demo, async (screen) => {
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG)
        .setLegacyMode()
        .analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, `${screen}, ${colorScheme}`).toEqual([]);
    }
    await expectWholeText(page, screen);
  });
});

test('no screen cuts off or overlaps its text at the largest size', async ({ page, demo }) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: LARGE_FONT_PX } });
  await visitEveryScreen(page, demo, (screen) => expectWholeText(page, screen));
});
