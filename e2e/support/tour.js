// Every signed-in screen and sheet of the stand-in's analyst, and the way to each.
import { button, expect, tab } from './fixtures.js';

const INSTRUMENT = 'instrument/ALDB.N';

const named = (name) => (page) => page.getByRole('button', { name }).first();
const text = (words) => (page) => page.getByText(words).filter({ visible: true }).first();
const sheet = (page) => page.getByRole('dialog');
const firstRow = (page) =>
  page
    .getByTestId(/^row:/)
    .getByText(/\d\.\d/)
    .first();
const chart = (page) => page.getByRole('img', { name: / chart, / });
const firstStory = (page) => page.getByTestId('stories').getByRole('button').first();

const press = (name) => (page) => button(page, name).tap();
const choose = (name) => (page) => tab(page, name).tap();
const tap = (find) => (page) => find(page).tap();
const search = (query) => (page) => page.getByRole('searchbox').fill(query);
const section = (name, shows) => [INSTRUMENT, [press('Company'), choose(name)], shows];

/** By name: the address to start at, the steps from there, and what then shows. */
const STOPS = {
  'Watchlists, Compact': ['more', [choose('Watchlists')], firstRow],
  'Sort and filter': ['', [tap(named(/^Sort/))], sheet],
  'List menu': ['', [press('List menu')], sheet],
  'Manage lists': ['', [press('List menu'), press('Manage lists')], named(/^Rename /)],
  'Import symbols': ['', [press('List menu'), press('Import symbols')], named('Find matches')],
  'Add instruments': ['', [press('Add instruments'), search('ald')], named(/^ALDB/)],
  'Watchlists, FX': ['', [choose('Currencies')], text(/pips/)],
  'Watchlists, Detailed': ['', [choose('Cross-asset')], text(/Bid/)],
  Instrument: ['search', [search('ALDB.N'), tap(named(/^ALDB\.N/))], chart],
  'Instrument, five years': [
    INSTRUMENT,
    [choose('5Y')],
    (page) => page.getByRole('img', { name: /5Y chart, / }),
  ],
  'Add to watchlist': [INSTRUMENT, [press('Add to watchlist')], sheet],
  'Company overview': [INSTRUMENT, [press('Company')], text('Sector')],
  Financials: section('Financials', named(/^Revenue, /)),
  'A figure': [
    INSTRUMENT,
    [press('Company'), choose('Financials'), tap(named(/^Revenue, /))],
    sheet,
  ],
  Ownership: section('Ownership', text(/^[\d.]+%$/)),
  Deals: section('Deals', text(/Completed/)),
  Research: section('Research', named(/Sector outlook/)),
  Filings: section('Filings', text(/10-Q/)),
  Events: section('Events', named('Add to calendar')),
  Report: [
    INSTRUMENT,
    [press('Company'), choose('Research'), tap(named(/Sector outlook/))],
    (page) => page.frameLocator('iframe').locator('.textLayer span').first(),
  ],
  News: ['more', [choose('News')], firstStory],
  'News filters': ['news', [tap(named(/^Filters/))], sheet],
  Story: ['news', [tap(firstStory)], named('Share')],
  Search: ['search', [search('ald')], named(/^ALDB/)],
  'Alert rules': ['more', [choose('Alerts')], (page) => page.getByRole('switch').first()],
  'Alert history': [
    'alerts',
    [tap((page) => page.getByRole('tab', { name: /^History/ }))],
    text(/fired|Push/i),
  ],
  'Price alert editor': [INSTRUMENT, [press('Create alert')], named('Save alert')],
  'News alert editor': [
    'alerts',
    [press('New alert'), tap((page) => page.getByRole('radio', { name: 'News' }))],
    text('Topics'),
  ],
  More: ['search', [choose('More')], named('Sign out')],
};

export const STOP_NAMES = Object.keys(STOPS);

/** Goes to the step before a stop, and gives the function that takes the last one. */
export async function approach(page, { url }, name) {
  const [path, steps, shows] = STOPS[name];
  await page.goto(`${url}/app/${path}`);
  await expect(page.getByText('Simulated data').last()).toBeVisible();
  for (const step of steps.slice(0, -1)) await step(page);
  return async function arrive() {
    await steps.at(-1)(page);
    await shows(page).waitFor();
  };
}

/** Calls `inspect(name)` at every stop, once it has loaded. */
export async function tour(page, server, inspect) {
  for (const name of STOP_NAMES) {
    const arrive = await approach(page, server, name);
    await arrive();
    // The news feed keeps a spinner at its foot, for the next page.
    await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
    await inspect(name);
  }
}
