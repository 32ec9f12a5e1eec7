import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../api/client';
import { useReadsPremium } from './useNews';
import { usePreference } from './usePreference';

const TYPING_PAUSE_MS = 120;
const RECENT = 8;
const NONE = [];

/**
 * Each text is a query of its own, so a late reply never replaces a newer one. The last results
 * stay up until the next arrive.
 */
export function useSearch(text) {
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['search', useReadsPremium(), q],
    gcTime: 60_000,
    networkMode: 'always',
    // An empty box has an answer too, so that old results do not return with the next letter.
    queryFn: ({ signal }) => (q ? api.get('/search', { params: { q }, signal }) : null),
    placeholderData: keepPreviousData,
    select: (results) => results ?? undefined,
  });
}

export function useRecentSearches() {
  const [recent, setRecent] = usePreference('recentSearches', NONE);
  const without = (text) => recent.filter((one) => one.toLowerCase() !== text.toLowerCase());
  return {
    recent,
    remember: (text) => text && setRecent([text, ...without(text)].slice(0, RECENT)),
    forget: (text) => setRecent(without(text)),
    clear: () => setRecent(NONE),
  };
}
