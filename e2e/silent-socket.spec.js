import { expect, signIn, test } from './support/fixtures.js';
import { backend, row } from './support/watchlists.js';

test.use({ still: true });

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
