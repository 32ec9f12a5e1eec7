import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareText } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a list named with brackets is shared from an address that Android can read', async () => {
  await shareText({ name: 'Tech[US]{1}.csv', mimeType: 'text/csv', text: 'Symbol' });
  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/\/Tech-US-%7B1%7D\.csv$/);
  expect(await new File(uri).text()).toBe('Symbol');
});
