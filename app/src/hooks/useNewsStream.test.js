import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '../api/queryClient';
import { stream } from '../ws/stream';
import { useNewsStream, useReadingNews } from './useNewsStream';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

test('a busy wire is fetched seldom until a story is on screen, and then at once', async () => {
  jest.useFakeTimers();
  const fetches = jest.spyOn(queryClient, 'invalidateQueries');
  const on = jest.spyOn(stream, 'on');
  async function publishForASecond() {
    for (let story = 0; story < 10; story += 1) {
      on.mock.calls.findLast(([type]) => type === 'news')[1]();
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
  }
  renderHook(useNewsStream);
  await publishForASecond();
  expect(fetches).toHaveBeenCalledTimes(1);

  renderHook(useReadingNews);
  expect(fetches).toHaveBeenCalledTimes(2);
  await publishForASecond();
  expect(fetches).toHaveBeenCalledTimes(5);
});
