import { MESSAGES } from '@fmd/core/errors.js';
import { SECOND } from '@fmd/core/time.js';
import { create, isCancel } from 'axios';
import { SERVER_URL } from '../services/server';

const BACK_OFF = [2 * SECOND, 4 * SECOND, 8 * SECOND];

export const http = create({ baseURL: SERVER_URL, timeout: 8 * SECOND });

// A hotel's sign-in page or a proxy's error page is no answer from our server, whatever its status.
http.interceptors.response.use((response) => {
  if (/html/.test(response.headers?.['content-type'])) throw new Error('Not our server');
  return response;
});

/** `status` is 0 when no answer came. `details` is the whole reply, such as a 409's `current`. */
export class ApiError extends Error {
  constructor(response) {
    const { status = 0, data } = response ?? {};
    const worded = status < 500 && data?.reason && data.reason !== 'rate_limited';
    super(worded ? data.message : MESSAGES.unavailable);
    this.name = 'ApiError';
    this.status = status;
    this.reason = data?.reason ?? 'unavailable';
    this.details = data ?? {};
  }
}

/** One call, backing off while rate-limited. Gives the reply's body or throws an ApiError. */
export async function send(request) {
  for (let attempt = 0; ; attempt += 1) {
    try {
      return (await http.request(request)).data;
    } catch (cause) {
      if (isCancel(cause)) throw cause;
      const error = new ApiError(cause.response);
      const limited = error.status === 429 && error.reason !== 'too_many_attempts';
      if (!limited || attempt === BACK_OFF.length) throw error;
      await new Promise((resolve) => setTimeout(resolve, BACK_OFF[attempt]));
    }
  }
}
