import { hasEntitlement } from '@fmd/core/accounts.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api/client';
import { forgetSharedPdfs, sharePdf } from '../services/pdf';
import { SERVER_URL } from '../services/server';
import { onSessionEnd, useSession } from '../store/session';
import { showToast } from '../store/toasts';

const fileName = (title) =>
  `${[...title.replace(/[^\p{L}\p{N}-]+/gu, ' ').trim()].slice(0, 60).join('') || 'Report'}.pdf`;

const useEntitlement = (name) => useSession(({ user }) => hasEntitlement(user, name));

onSessionEnd(forgetSharedPdfs);

export function useReport(id) {
  const path = `/reports/${encodeURIComponent(id)}`;
  const [opening, setOpening] = useState(0);
  const mayRead = useEntitlement('research');
  const mayShare = useEntitlement('research_share');
  // Its address expires, so it is never reused; nor refreshed, which would reload the page being read.
  const query = useQuery({
    queryKey: ['report', id, mayRead, opening],
    queryFn: async () => {
      const report = await api.get(path);
      return { ...report, viewUrl: SERVER_URL + report.viewUrl };
    },
    staleTime: 'static',
    gcTime: 0,
  });
  const share = useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      const { url } = await api.get(`${path}/share`);
      await sharePdf({ url: SERVER_URL + url, name: fileName(query.data.title) });
    },
    onError: (error) => showToast(error.reason ? error.message : "Couldn't share the report."),
  });
  return {
    query,
    reopen: () => setOpening(opening + 1),
    share: mayShare && query.data ? share : null,
  };
}
