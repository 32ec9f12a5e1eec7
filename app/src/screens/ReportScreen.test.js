import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SERVER_URL } from '../services/server';
import { signOut, useSession } from '../store/session';
import { useToast } from '../store/toasts';
import { answer, renderScreen, USER } from '../testing/render';
import { ReportScreen } from './ReportScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TITLE = 'Q3/Q4: 見通し [draft]';
const LOCKED = { status: 403, data: { reason: 'feature', message: 'Not included.' } };

async function open(entitlements = USER.entitlements) {
  let tickets = 0;
  answer({
    'GET /reports/r1': () => {
      if (!useSession.getState().user.entitlements.includes('research')) throw LOCKED;
      const viewUrl = `/report-viewer/index.html#t${++tickets}`;
      return { title: TITLE, broker: 'Linnet', published: '2025-04-03', pages: 3, viewUrl };
    },
    'GET /reports/r1/share': { url: '/report-viewer/pdf?ticket=s' },
  });
  await renderScreen(ReportScreen, { params: { id: 'r1' }, user: { ...USER, entitlements } });
  return screen.findByLabelText(TITLE);
}

beforeEach(() => jest.useFakeTimers());

test('the web view gets our page and never the PDF, and follows no link (case 40)', async () => {
  const { source, onShouldStartLoadWithRequest: mayLoad } = (await open(['research'])).props;
  expect(source.uri).toBe(`${SERVER_URL}/report-viewer/index.html#t1`);
  expect([source.uri, 'https://example.com/'].map((url) => mayLoad({ url }))).toEqual([
    true,
    false,
  ]);
  expect(screen.queryByLabelText('Share or open in')).toBeNull();
});

test.each([
  ['message', { nativeEvent: { data: 'report failed' } }],
  ['error', {}],
  ['renderProcessGone', {}],
])('after a failure (%s), Retry opens the report with a new ticket', async (name, event) => {
  fireEvent(await open(), name, event);
  fireEvent.press(await screen.findByText('Retry'));
  expect((await screen.findByLabelText(TITLE)).props.source.uri).toMatch(/#t2$/);
});

test('losing research closes a report that is open', async () => {
  await open();
  await act(async () => useSession.setState({ user: { ...USER, entitlements: [] } }));
  expect(await screen.findByText('This report is locked')).toBeTruthy();
});

test('sharing hands over a named copy, which signing out deletes', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file);
  await open();
  fireEvent.press(screen.getByLabelText('Share or open in'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(download.mock.calls[0][0]).toBe(`${SERVER_URL}/report-viewer/pdf?ticket=s`);
  expect(decodeURIComponent(uri)).toMatch(/reports\/Q3 Q4 見通し draft\.pdf$/);
  expect(mimeType).toBe('application/pdf');

  const kept = () => new Directory(Paths.cache, 'reports').exists;
  expect(kept()).toBe(true);
  screen.unmount();
  await signOut();
  expect(kept()).toBe(false);
});

test('a failed download is said, and shares nothing', async () => {
  shareAsync.mockClear();
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 401'));
  await open();
  fireEvent.press(screen.getByLabelText('Share or open in'));
  await waitFor(() =>
    expect(useToast.getState().toasts.at(-1)?.message).toBe("Couldn't share the report."),
  );
  expect(shareAsync).not.toHaveBeenCalled();
});
