import { fireEvent, screen } from '@testing-library/react-native';
import { answer, renderScreen } from '../testing/render';
import { CompanyScreen } from './CompanyScreen';

const COMPANY = { id: 'tarn', name: 'Tarn Stores', instruments: [], fundamentals: null };

async function open(section, routes) {
  answer({ 'GET /companies/tarn': COMPANY, ...routes });
  await renderScreen(CompanyScreen, { params: { id: 'tarn' } });
  await screen.findByText('Sector');
  await fireEvent.press(screen.getByText(section));
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Ownership', 'holders', { holderName: 'Ossory', pctHeld: '4.255', asOf: '2025-09-30' }, '4.26%'],
  ['Deals', 'deals', { type: 'm_a', announced: '2025-04-03', status: 'Pending' }, 'M&A'],
  [
    'Filings',
    'filings',
    { form: '10-K/A', filed: '2025-10-31' },
    '10-K/A · Annual report, amended',
  ],
])('%s lists its records', async (section, path, record, shown) => {
  await open(section, { [`GET /companies/tarn/${path}`]: { [path]: [{ id: '1', ...record }] } });
  expect(await screen.findByText(shown)).toBeTruthy();
});

test.each([
  ['Ownership', 'holders', 'No holders on record'],
  ['Deals', 'deals', 'No deals on record'],
  ['Research', 'reports', 'No research yet'],
  ['Filings', 'filings', 'No filings on record'],
  ['Events', 'events', 'No events coming up'],
])('%s says when it has nothing', async (section, path, title) => {
  await open(section, { [`GET /companies/tarn/${path}`]: { [path]: [] } });
  expect(await screen.findByText(title)).toBeTruthy();
});

test('check 11: a locked report is tagged, and is no button', async () => {
  const report = {
    id: '1',
    title: 'Outlook',
    broker: 'Linnet',
    published: '2025-04-03',
    pages: 2,
    locked: true,
  };
  await open('Research', { 'GET /companies/tarn/reports': { reports: [report] } });
  expect(await screen.findByText('Locked')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Outlook/ })).toBeNull();
});
