import { MINUTE } from '@fmd/core/time.js';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { useSession } from '../store/session';

/** A company or, with `section`, one of its sub-paths. A change of entitlements reads it afresh. */
export function useCompany(id, section, params) {
  const entitlements = useSession((session) => session.user?.entitlements);
  const path = `/companies/${encodeURIComponent(id)}${section ? `/${section}` : ''}`;
  return useQuery({
    queryKey: ['company', path, params, entitlements],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    staleTime: MINUTE,
  });
}
