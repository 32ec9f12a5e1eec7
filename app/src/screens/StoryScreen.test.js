import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { answer, renderScreen } from '../testing/render';
import { story } from '../testing/stories';
import { StoryScreen } from './StoryScreen';

test('a story is shared with its link, and the next one is locked', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  answer({
    'GET /news/s1': story(1, { url: 'https://example.com/1' }),
    'GET /news/s2': story(2, { body: null, premium: true, locked: true }),
  });
  await renderScreen(StoryScreen, { params: { id: 's1', ids: ['s1', 's2'] } });
  await screen.findByText('Two');
  fireEvent.press(screen.getByLabelText('Share'));
  expect(share).toHaveBeenCalledWith({ message: 'Headline 1 (Wire)\nhttps://example.com/1' });
  fireEvent.press(screen.getByLabelText('Next story'));
  expect(await screen.findByText('Premium story')).toBeTruthy();
});

test("reading another source's copy keeps the story's place in its list", async () => {
  answer({
    'GET /news/s1': story(1, { alsoFrom: [{ id: 's9', source: 'Daily' }] }),
    'GET /news/s9': story(9, { source: 'Daily' }),
    'GET /news/s2': story(2),
  });
  await renderScreen(StoryScreen, { params: { id: 's1', ids: ['s1', 's2'] } });
  fireEvent.press(await screen.findByText('Daily'));
  await screen.findByText('Headline 9');
  fireEvent.press(screen.getByLabelText('Next story'));
  expect(await screen.findByText('Headline 2')).toBeTruthy();
});
