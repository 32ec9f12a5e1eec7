import { MINUTE, SECOND } from '@fmd/core/time.js';
import { create } from 'zustand';
import { http } from '../api/http';
import { onNetworkChange } from '../services/network';
import { stream } from '../ws/stream';
import { setPreference, usePreferences } from './preferences';

const PROBE_EVERY = 3 * SECOND;
const PROBE_URL = '/health';

export const useReachability = create(() => ({ online: true }));

const setOnline = (online) => useReachability.setState({ online });

const isRateLimited = (error) => error.response?.data?.reason === 'rate_limited';

function noteContact() {
  setOnline(true);
  const minute = Math.floor(Date.now() / MINUTE) * MINUTE;
  if (usePreferences.getState().lastContact !== minute) setPreference('lastContact', minute);
}

/** Online means that our own server answers. One slow call is not enough to say otherwise. */
export function watchReachability() {
  let probing = false;
  async function probe() {
    if (probing) return;
    probing = true;
    await http.get(PROBE_URL).catch((error) => setOnline(isRateLimited(error)));
    probing = false;
  }

  const interceptor = http.interceptors.response.use(
    (response) => {
      noteContact();
      return response;
    },
    (error) => {
      if (!error.response?.data?.reason && error.code !== 'ERR_CANCELED') probe();
      throw error;
    },
  );
  const timer = setInterval(() => useReachability.getState().online || probe(), PROBE_EVERY);
  const stops = [onNetworkChange(probe), stream.on('closed', probe)];

  return () => {
    http.interceptors.response.eject(interceptor);
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
