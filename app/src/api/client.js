import { send } from './http';
import { authorise } from './tokens';

export { ApiError } from './http';

export const clientEvents = { onNoAccess: () => {} };

async function call(request) {
  const sendWith = (token) =>
    send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });

  try {
    return await authorise(sendWith);
  } catch (error) {
    if (error.reason === 'entitlement') clientEvents.onNoAccess();
    throw error;
  }
}

/** Signed-in calls. `options` are axios's: `params`, `headers`, `signal`. */
export const api = {
  get: (url, options) => call({ ...options, method: 'get', url }),
  post: (url, data, options) => call({ ...options, method: 'post', url, data }),
  put: (url, data, options) => call({ ...options, method: 'put', url, data }),
  delete: (url, options) => call({ ...options, method: 'delete', url }),
};
