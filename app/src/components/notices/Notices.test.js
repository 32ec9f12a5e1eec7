import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { CrashGuard } from '../../guards/CrashGuard';
import { confirm } from '../../store/dialogs';
import { clearToasts, showToast } from '../../store/toasts';
import { renderScreen } from '../../testing/render';
import { Sheet, Text } from '../primitives';
import { Notices } from './Notices';
import { Toasts } from './Toasts';

beforeEach(clearToasts);
afterEach(() => jest.useRealTimers());

test('a toast and a question show inside an open sheet, which would cover them', async () => {
  await renderScreen(() => (
    <>
      <Notices />
      <Sheet visible title="Lists" onClose={() => {}} />
    </>
  ));
  let answer;
  act(() => {
    showToast('Already in this list.');
    answer = confirm({ title: 'Delete Banks?', confirmLabel: 'Delete' });
  });

  const sheet = within(screen.UNSAFE_getAllByType(Modal)[0]);
  expect(screen.getAllByText('Already in this list.')).toHaveLength(1);
  expect(sheet.getByText('Already in this list.')).toBeTruthy();
  fireEvent.press(sheet.getByRole('button', { name: 'Delete' }));
  expect(await answer).toBe(true);
});

test('toasts move to the top while the keyboard would cover them', async () => {
  await renderScreen(Notices);
  const atTop = () => Boolean(screen.UNSAFE_getByType(Toasts).props.atTop);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(atTop()).toBe(true);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(atTop()).toBe(false);
});

test('a toast behind later ones gets its turn, and a sticky one waits for a tap', async () => {
  await renderScreen(Notices);
  jest.useFakeTimers();
  act(() => {
    showToast('Your rename was dropped', { sticky: true });
    for (const message of ['One', 'Two', 'Three']) showToast(message);
  });
  expect(screen.queryByText('Your rename was dropped')).toBeNull();

  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.queryByText('Three')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  expect(screen.queryByText('Your rename was dropped')).toBeNull();
});

test('a screen that fails to draw says so and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('no such figure');
    return <Text>Prices</Text>;
  }
  await renderScreen(() => (
    <CrashGuard>
      <Fragile />
    </CrashGuard>
  ));
  expect(screen.getByText('This screen could not be shown')).toBeTruthy();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Prices')).toBeTruthy();
  logged.mockRestore();
});
