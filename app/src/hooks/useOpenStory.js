import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

/** Gives a stable `open(id)`. The story page steps through `stories` as they were at the tap. */
export function useOpenStory(stories) {
  const { navigate } = useNavigation();
  const latest = useRef(stories);
  useEffect(() => {
    latest.current = stories;
  });
  return useCallback(
    (id) => navigate('Story', { id, ids: latest.current.map((story) => story.id) }),
    [navigate],
  );
}
