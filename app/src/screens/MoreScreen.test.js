import { screen } from '@testing-library/react-native';
import { answer, renderScreen, USER } from '../testing/render';
import { MoreScreen } from './MoreScreen';

test.each([
  [USER.entitlements, /Prices are real-time/],
  [[], /delayed by 15 minutes/],
])('More shows the profile and the data delay for %j', async (entitlements, notice) => {
  jest.useFakeTimers();
  answer({ 'GET /devices': { devices: [{ name: 'iPhone 15' }, { name: 'Browser' }] } });
  await renderScreen(MoreScreen, { user: { ...USER, entitlements } });
  expect(await screen.findByText(notice)).toBeTruthy();
  expect(await screen.findByText('iPhone 15, Browser')).toBeTruthy();
  for (const text of ['Demo analyst', 'User ID analyst', 'Office calendar', 'Sign out']) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});
