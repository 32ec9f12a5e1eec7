import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { queryClient } from '../api/queryClient';
import { answer, renderScreen } from '../testing/render';
import { NewsScreen } from './NewsScreen';
import { StoryScreen } from './StoryScreen';

const story = (seq, fields) => ({
  id: `s${seq}`,
  groupId: `s${seq}`,
  seq,
  revision: seq,
  position: seq,
  headline: `Headline ${seq}`,
  body: 'One\n\nTwo',
  source: 'Wire',
  published: '2027-01-06T10:00:00Z',
  rics: [],
  alsoFrom: [],
  ...fields,
});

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

test('a story is shared, and the next one is locked', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  answer({ 'GET /news/s1': story(1), 'GET /news/s2': story(2, { body: null, locked: true }) });
  await renderScreen(StoryScreen, { params: { id: 's1', ids: ['s1', 's2'] } });
  await screen.findByText('Two');
  fireEvent.press(screen.getByLabelText('Share'));
  expect(share).toHaveBeenCalledWith({ message: 'Headline 1 (Wire)' });
  fireEvent.press(screen.getByLabelText('Next story'));
  expect(await screen.findByText('Premium story')).toBeTruthy();
});
