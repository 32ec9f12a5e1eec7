import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../api/client';

const TYPING_PAUSE_MS = 120;

/** Each text is a query of its own, so a late reply never replaces a newer one. */
export function useSearch(text) {
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['search', q],
    enabled: q !== '',
    gcTime: 60_000,
    networkMode: 'always',
    queryFn: ({ signal }) => api.get('/search', { params: { q }, signal }),
  });
}
