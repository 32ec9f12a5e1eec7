import { fireEvent, screen } from '@testing-library/react-native';
import { answer, renderScreen } from '../testing/render';
import { SearchScreen } from './SearchScreen';

test('results are grouped, and a failure offers Retry instead of an empty list', async () => {
  answer({ 'GET /search': () => Promise.reject({ status: 500 }) });
  await renderScreen(SearchScreen);
  fireEvent.changeText(screen.getByLabelText('Search'), 'quill');
  await screen.findByText('Data temporarily unavailable');

  const instruments = [{ ric: 'QLL', name: 'Quill Paper', exchange: 'XNYS' }];
  answer({
    'GET /search': { instruments, companies: [{ id: 'c', name: 'Quill Group' }], news: [] },
  });
  fireEvent.press(screen.getByLabelText('Retry'));
  expect(await screen.findByText('Quill Paper')).toBeTruthy();
  expect(screen.getByText('Companies')).toBeTruthy();
  expect(screen.queryByText('News')).toBeNull();
});
