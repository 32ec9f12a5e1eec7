import AxeBuilder from '@axe-core/playwright';
import { button, expect, signIn, tab, test } from './support/fixtures.js';

test.use({ still: true });

for (const colorScheme of ['light', 'dark']) {
  test(`sign-in and every tab pass axe in the ${colorScheme} theme`, async ({ page, demo }) => {
    async function check(screen) {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, screen).toEqual([]);
    }

    await page.emulateMedia({ colorScheme });
    await page.goto(demo.url);
    await expect(button(page, 'Next')).toBeVisible();
    await check('Sign-in');
    await signIn(page, demo);
    for (const name of ['Watchlists', 'News', 'Search', 'Alerts', 'More']) {
      await page.reload();
      await tab(page, name).tap();
      // The news feed keeps a spinner at its foot, for the next page.
      await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
      await check(name);
    }
  });
}
