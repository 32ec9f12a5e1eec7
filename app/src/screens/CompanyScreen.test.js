import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { useDialog } from '../store/dialogs';
import { useToast } from '../store/toasts';
import { answer, renderScreen, USER } from '../testing/render';
import { CompanyScreen } from './CompanyScreen';
import { ReportScreen } from './ReportScreen';

jest.mock('expo-calendar/legacy', () => require('../testing/calendar').createFakeCalendar());

const { phone } = jest.requireMock('expo-calendar/legacy');

const COMPANY = { id: 'tarn', name: 'Tarn Stores', instruments: [], fundamentals: null };
const REPORT = { id: 'r1', title: 'Outlook', broker: 'Linnet', published: '2025-04-03', pages: 2 };
const CALL = {
  id: 'e1',
  type: 'earnings',
  title: 'Results',
  start: '2090-02-01T21:30:00.000Z',
  end: null,
  allDay: false,
};

async function open(section, routes) {
  answer({ 'GET /companies/tarn': COMPANY, ...routes });
  await renderScreen(CompanyScreen, { params: { id: 'tarn' } });
  await screen.findByText('Sector');
  await fireEvent.press(screen.getByText(section));
}

async function pressAdd() {
  const button = await screen.findByRole('button', { name: 'Add to calendar', disabled: false });
  await fireEvent.press(button);
}

async function addExpecting(toast) {
  useToast.setState({ toasts: [] });
  await pressAdd();
  await waitFor(() => expect(useToast.getState().toasts[0]?.message).toBe(toast));
}

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
});

test('check 9: a denial prompts for settings, and allowing writes exactly one event', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open('Events', { 'GET /companies/tarn/events': { events: [CALL] } });
  await pressAdd();
  await waitFor(() => expect(useDialog.getState().dialog?.confirmLabel).toBe('Open settings'));
  await act(async () => useDialog.getState().dialog.answer(true));
  expect(openSettings).toHaveBeenCalled();
  expect(phone.events.size).toBe(0);

  phone.allowed = true;
  await addExpecting('Added to your calendar');
  await addExpecting('Updated in your calendar');
  expect([...phone.events.values()]).toEqual([
    expect.objectContaining({
      title: 'Tarn Stores: Results',
      startDate: new Date(CALL.start),
      timeZone: expect.any(String),
    }),
  ]);

  phone.events.clear();
  await addExpecting('Added to your calendar');
  expect(phone.events.size).toBe(1);
});

test('an all-day event lands on its own day (cases 19, 20)', async () => {
  phone.allowed = true;
  const events = [{ ...CALL, id: 'e2', start: '2090-03-05', allDay: true }];
  await open('Events', { 'GET /companies/tarn/events': { events } });
  await addExpecting('Added to your calendar');
  expect([...phone.events.values()][0]).toMatchObject(
    Platform.select({
      ios: { startDate: new Date(2090, 2, 5), endDate: new Date(2090, 2, 5, 23, 59, 59) },
      android: {
        startDate: new Date('2090-03-05'),
        endDate: new Date('2090-03-06'),
        timeZone: 'UTC',
      },
    }),
  );
});

test('a derived figure is marked, and a tap shows its exact value and source', async () => {
  const revenue = {
    value: '102466000000',
    derived: true,
    concept: 'us-gaap:Revenues',
    form: '10-K',
    filed: '2025-10-31',
  };
  const periods = [
    { label: 'Q4 FY2025', start: '2025-06-29', end: '2025-09-27', lines: { revenue } },
  ];
  await open('Financials', { 'GET /companies/tarn/financials': { currency: 'USD', periods } });
  await fireEvent.press(await screen.findByLabelText('Revenue, Q4 FY2025, 102,466, Derived'));
  expect(screen.getByText('102,466,000,000 USD')).toBeTruthy();
  expect(screen.getByText('Form 10-K, filed 31 Oct 2025')).toBeTruthy();
});

test('a report is read in the app, and offers no sharing without the entitlement', async () => {
  answer({ 'GET /reports/r1': { ...REPORT, viewUrl: '/report-viewer/index.html#t' } });
  await renderScreen(ReportScreen, {
    params: { id: 'r1' },
    user: { ...USER, entitlements: ['research'] },
  });
  expect((await screen.findByLabelText('Outlook')).props.source.uri).toMatch(/index\.html#t$/);
  expect(screen.queryByLabelText('Share or open in')).toBeNull();
});
