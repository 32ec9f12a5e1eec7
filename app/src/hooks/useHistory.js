import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { useSession } from '../store/session';

const REFRESH_MS = 30_000;

function useHistoryQuery(path, params) {
  const focused = useIsFocused();
  // Live bars must not outlast the entitlement that fetched them.
  const realtime = useSession(({ user }) => user?.entitlements.includes('realtime'));
  return useQuery({
    queryKey: [path, params, realtime],
    enabled: Boolean(params.ric),
    refetchInterval: focused && REFRESH_MS,
    queryFn: ({ signal }) => api.get(path, { params, signal }),
  });
}

export const useHistory = (ric, range) => useHistoryQuery('/history', { ric, range });
export const useStatistics = (ric) => useHistoryQuery('/history/stats', { ric });
