import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { useDialog } from '../../../store/dialogs';
import { usePreferences } from '../../../store/preferences';
import { useToast } from '../../../store/toasts';
import { answer, renderScreen } from '../../../testing/render';
import { Events } from './Events';

jest.mock('expo-calendar/legacy', () => require('../../../testing/calendar').createFakeCalendar());

const { phone } = jest.requireMock('expo-calendar/legacy');

const CALL = {
  id: 'e1',
  type: 'earnings',
  title: 'Results',
  start: '2090-02-01T21:30:00.000Z',
  end: null,
  allDay: false,
};

async function open(event = CALL) {
  answer({ 'GET /companies/tarn/events': { events: [event] } });
  await renderScreen(() => <Events company={{ id: 'tarn', name: 'Tarn Stores' }} />);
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
  usePreferences.setState({}, true);
});

test('check 9: a denial prompts for settings, and allowing writes exactly one event', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await open();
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
  await open({ ...CALL, start: '2090-03-05', allDay: true });
  expect(await screen.findByText('Earnings · Sun 5 Mar 2090, all day')).toBeTruthy();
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

test("adding again keeps the user's reminders and notes, also after a sign-out", async () => {
  phone.allowed = true;
  await open();
  await addExpecting('Added to your calendar');
  const own = { alarms: [{ relativeOffset: -30 }], notes: 'Ask about margins' };
  Object.assign([...phone.events.values()][0], own);
  await act(async () => usePreferences.setState({}, true));
  await addExpecting('Updated in your calendar');
  expect([...phone.events.values()]).toEqual([expect.objectContaining(own)]);
});

test('a phone with no calendar of its own is told what to do', async () => {
  phone.allowed = true;
  phone.calendars.pop();
  await open();
  await addExpecting('This phone has no calendar to add to. Choose the office calendar in More.');
});
