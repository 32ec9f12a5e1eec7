// Redraws docs/images from the stand-in. Build the web app first.
import { chromium } from '@playwright/test';
import config from '../e2e/playwright.config.js';
import { signIn, tab } from '../e2e/support/fixtures.js';
import { launch } from '../server/testing/cli.js';

const SHOTS = { Equities: 'compact', 'Cross-asset': 'detailed', Currencies: 'fx' };

const { launchOptions, viewport, hasTouch } = config.use;
const demo = await launch(['demo', '--memory']);
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage({ viewport, hasTouch, deviceScaleFactor: 1.5 });
  await signIn(page, demo);
  for (const [list, view] of Object.entries(SHOTS)) {
    await tab(page, list).tap();
    await page.waitForTimeout(2000);
    await page.screenshot({ path: `docs/images/watchlist-${view}.png` });
  }
} finally {
  await browser.close();
  await demo.stop();
}
