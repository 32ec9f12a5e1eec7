import { DAY } from '@fmd/core/time.js';
import { QueryClient } from '@tanstack/react-query';

// The HTTP client does the backing off, and a failure is shown at once with Retry.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: DAY, networkMode: 'offlineFirst' } },
});
