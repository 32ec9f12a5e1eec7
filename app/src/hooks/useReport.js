import { hasEntitlement } from '@fmd/core/accounts.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../api/client';
import { sharePdf } from '../services/pdf';
import { SERVER_URL } from '../services/server';
import { useSession } from '../store/session';
import { showToast } from '../store/toasts';

export function useReport(id) {
  const path = `/reports/${encodeURIComponent(id)}`;
  const mayShare = useSession(
    ({ user }) => Boolean(user) && hasEntitlement(user, 'research_share'),
  );
  // Its address expires, so it is never reused; a new one would reload the page being read.
  const query = useQuery({
    queryKey: ['report', id],
    queryFn: async () => {
      const report = await api.get(path);
      return { ...report, viewUrl: SERVER_URL + report.viewUrl };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  const share = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const { url } = await api.get(`${path}/share`);
      const name = query.data.title.replace(/[^\w -]+/g, '').slice(0, 80) || 'Report';
      await sharePdf({ url: SERVER_URL + url, name: `${name}.pdf` });
    },
    onError: (error) => showToast(error.reason ? error.message : "Couldn't share the report."),
  });
  return { query, share: mayShare && query.data ? share : null };
}
