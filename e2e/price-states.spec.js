import { button, expect, signIn, test } from './support/fixtures.js';
import { backend, openList, row, setHidden } from './support/watchlists.js';

test.use({ still: true });

const TICK = { ric: 'T.N', last: '10.00' };

test('Live goes when the socket falls silent, and polls carry on (case 28)', async ({
  page,
  demo,
}) => {
  const api = await backend(demo);
  await api.addInstruments([{ ric: 'T.N', decimals: 2 }]);
  await api.addList(['T.N']);
  let silent = false;
  await page.routeWebSocket('**/stream', (socket) => {
    // As on a real network, a socket that lost one message delivers no later one.
    let dead = false;
    socket.connectToServer().onMessage((message) => {
      dead ||= silent;
      if (!dead) socket.send(message);
    });
  });
  await signIn(page, demo, 'fresh');
  await api.tick({ ric: 'T.N', last: '10.00' });
  await expect(row(page, 'T.N')).toContainText('Live');

  silent = true;
  await expect(page.getByText('Polling every 5 s')).toBeVisible();
  await api.tick({ ric: 'T.N', last: '11.00' });
  await expect(row(page, 'T.N')).toContainText('11.00');
  await expect(row(page, 'T.N')).not.toContainText('Live');

  silent = false;
  await expect(async () => {
    await api.tick({ ric: 'T.N', last: '12.00' });
    await expect(row(page, 'T.N')).toContainText('12.00Live', { timeout: 1000 });
  }).toPass();
});

test('after two hours in the background prices are old until one stream renews them (case 29)', async ({
  page,
  demo,
}) => {
  await page.clock.install();
  const sockets = new Set();
  let cut = false;
  await page.routeWebSocket('**/stream', (socket) => {
    if (cut) return socket.close();
    sockets.add(socket);
    const server = socket.connectToServer();
    socket.onClose(() => sockets.delete(socket) && server.close());
  });
  await openList(page, demo, ['T.N'], [TICK]);
  await expect(row(page, 'T.N')).toContainText('Live');

  await setHidden(page, true);
  await expect(row(page, 'T.N')).toContainText('Not updating');
  cut = true;
  await page.route('**/quotes?*', (route) => (cut ? route.abort() : route.continue()));
  const refreshed = page.waitForResponse('**/auth/refresh');
  await page.clock.fastForward('02:00:00');
  await setHidden(page, false);
  await refreshed;
  await expect(page.getByText('Data temporarily unavailable')).toBeVisible();
  await expect(row(page, 'T.N')).toContainText('10.00Not updating');

  cut = false;
  await expect(row(page, 'T.N')).toContainText('Live');
  expect(sockets.size).toBe(1);
});

test('a row is loading, then unavailable, and Retry brings its price', async ({ page, demo }) => {
  await page.routeWebSocket('**/stream', () => {});
  const polls = [];
  await page.route('**/quotes?*', (route) => polls.push(route));
  await openList(page, demo, ['T.N', 'NEW.N'], [TICK]);
  await expect(row(page, 'T.N')).toContainText('Loading');
  await expect.poll(() => polls.length).toBeGreaterThan(0);
  await polls[0].fulfill({ status: 500, json: {} });
  await expect(row(page, 'T.N')).toContainText('Unavailable');

  await button(page, 'Retry').tap();
  await page.unroute('**/quotes?*');
  await expect(row(page, 'T.N')).toContainText('10.00Snapshot');
  await expect(row(page, 'NEW.N')).toContainText('No price');
});

test('a list says so when its prices wait for their instruments', async ({ page, demo }) => {
  await page.route('**/instruments?*', (route) => route.fulfill({ status: 500, json: {} }));
  await openList(page, demo, ['T.N'], [TICK]);
  await expect(page.getByText('Data temporarily unavailable')).toBeVisible();
  await expect(row(page, 'T.N')).not.toContainText('10.00');

  await page.unroute('**/instruments?*');
  await expect(row(page, 'T.N')).toContainText('10.00');
  await expect(page.getByText('Data temporarily unavailable')).toBeHidden();
});

test('a suspect tick is held back, and a renamed symbol keeps its row (cases 2, 15)', async ({
  page,
  demo,
}) => {
  const api = await openList(page, demo, ['OLD.N', 'T.N'], [{ ric: 'OLD.N', last: '482.00' }]);
  await api.tick({ ric: 'OLD.N', last: '4.85' });
  await expect(row(page, 'OLD.N')).toContainText('482.00Suspect');
  await api.act({ type: 'symbol_change', ric: 'OLD.N', newRic: 'NEW.N' });
  await expect(row(page, 'NEW.N')).toContainText('482.00');
  expect(await api.storedRics()).toEqual(['NEW.N', 'T.N']);
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  const flashes = reducedMotion !== 'reduce';
  test(`a changed price ${flashes ? 'flashes' : 'keeps still for reduced motion'}`, async ({
    page,
    demo,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const api = await openList(page, demo, ['T.N'], [TICK]);
    const price = row(page, 'T.N').getByTestId('last');
    await expect(price).toHaveText('10.00');
    await price.evaluate((cell) => {
      const note = () => window.tints.add(getComputedStyle(cell).backgroundColor);
      window.tints = new Set();
      note();
      new MutationObserver(note).observe(cell, { attributes: true });
    });
    await api.tick({ ric: 'T.N', last: '11.00' });
    await expect(price).toHaveText('11.00');
    await expect(price).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
    expect(await page.evaluate(() => window.tints.size)).toBe(flashes ? 2 : 1);
  });
}
