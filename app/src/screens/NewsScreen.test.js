import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../api/queryClient';
import { answer, renderScreen } from '../testing/render';
import { story } from '../testing/stories';
import { NewsScreen } from './NewsScreen';

test('the feed takes in new stories, drops withdrawn ones and clears its filters', async () => {
  const changes = [story(3), story(1, { revision: 4, withdrawn: true })];
  answer({
    'GET /news': ({ params }) => {
      if (params.topic) return { stories: [], cursor: 4 };
      return params.since
        ? { stories: changes, cursor: 4 }
        : { stories: [story(2), story(1)], cursor: 2 };
    },
  });
  await renderScreen(NewsScreen);
  await screen.findByText('Headline 1');
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('Headline 3');
  expect(screen.queryByText('Headline 1')).toBeNull();

  fireEvent.press(screen.getByText('Deals'));
  fireEvent.press(await screen.findByLabelText('Clear filters'));
  expect(await screen.findByText('Headline 2')).toBeTruthy();
});

test('a feed that has stopped updating says so, and keeps its stories', async () => {
  answer({ 'GET /news': { stories: [story(1)], cursor: 1 } });
  await renderScreen(NewsScreen);
  await screen.findByText('Headline 1');
  answer({ 'GET /news': () => Promise.reject({ status: 500 }) });
  await act(() => queryClient.invalidateQueries());
  expect(await screen.findByText('News is not updating. Retry')).toBeTruthy();
  expect(screen.getByText('Headline 1')).toBeTruthy();
});
