import { randomUUID } from 'node:crypto';
import { toItems } from '@fmd/core/watchlists.js';
import { DEMO_PASSWORD } from '../../server/demo/accounts.js';
import { button, expect, signIn } from './fixtures.js';

export const row = (page, ric) => page.getByTestId(`row:${ric}`).first();

/** The symbols drawn, from the top. Recycled rows are out of order in the document. */
export const shownRics = (page) =>
  page
    .getByTestId(/^row:/)
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((one) => one.dataset.testid.slice('row:'.length)),
    );

export async function createList(page, name) {
  await button(page, 'Create a watchlist').tap();
  await page.getByLabel('List name').fill(name);
  await button(page, 'Create').tap();
  await expect(page.getByText('No instruments yet')).toBeVisible();
}

export async function pickResult(page, query, ric = query) {
  await page.getByRole('searchbox').fill(query);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(ric, { exact: true }) })
    .first()
    .tap();
}

/** The stand-in's API, as its feed and as one of its users. */
export async function backend({ url, feedKey }, userId = 'fresh') {
  async function call(method, path, token, body) {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const reply = await response.json();
    expect(response.ok && !reply.rejected?.length, JSON.stringify(reply)).toBe(true);
    return reply;
  }
  const credentials = { userId, password: DEMO_PASSWORD };
  const { accessToken } = await call('POST', '/auth/token', '', credentials);
  const ingest = (kind, records) => call('POST', `/ingest/${kind}`, feedKey, { [kind]: records });
  const defaults = {
    name: 'Test issue',
    assetClass: 'equity',
    currency: 'USD',
    exchange: 'CRYPTO',
  };

  return {
    addInstruments: (all) =>
      ingest(
        'instruments',
        all.map((one) => ({ ...defaults, ...one })),
      ),
    tick: (...ticks) =>
      ingest(
        'ticks',
        ticks.map((one) => ({ asOf: new Date().toISOString(), ...one })),
      ),
    act: (action) => ingest('actions', [action]),
    addList: (rics, fields) =>
      call('PUT', `/watchlists/${randomUUID()}`, accessToken, {
        name: 'Desk',
        viewMode: 'compact',
        items: toItems(rics),
        version: 0,
        ...fields,
      }),
    async storedRics() {
      const { watchlists } = await call('GET', '/watchlists', accessToken);
      return watchlists[0]?.items.map(({ ric }) => ric);
    },
  };
}

/** Signs in to one list of new instruments. `ticks` are sent first. Gives the `backend`. */
export async function openList(page, demo, rics, ticks = []) {
  const api = await backend(demo);
  await api.addInstruments(rics.map((ric) => ({ ric, decimals: 2 })));
  await api.tick(...ticks);
  await api.addList(rics);
  await signIn(page, demo, 'fresh');
  await expect(row(page, rics[0])).toBeVisible();
  return api;
}

export async function centreOf(locator) {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A real finger, through the browser's input pipeline. */
export async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  return {
    down: (point) => send('touchStart', [(at = point)]),
    async moveTo({ x = at.x, y = at.y }, steps = 8) {
      for (let left = steps; left > 0; left -= 1) {
        at = { x: at.x + (x - at.x) / left, y: at.y + (y - at.y) / left };
        await send('touchMove', [at]);
      }
    },
    up: () => send('touchEnd', []),
  };
}

/** Tells the app that it has gone to the background, or is back. */
export const setHidden = (page, hidden) =>
  page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
