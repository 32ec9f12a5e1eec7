import { toItems } from '@fmd/core/watchlists.js';
import { startServer } from '../../testing/server.js';
import { callServer, openDevice } from './device.js';

/** A phone that has seen the list Banks and gone offline, and a desk that stays online. */
export async function twoDevices(t) {
  const server = await startServer(t);
  const user = await server.signIn();
  await user.put('/watchlists/banks', { name: 'Banks', items: toItems([...'ABCD']), version: 0 });
  const link = { up: true, replies: true };
  async function transport(request) {
    if (!link.up) throw new Error('Offline');
    const reply = await callServer(user, request);
    if (!link.replies) throw new Error('The reply was lost');
    return reply;
  }
  const phone = await openDevice(transport);
  const desk = await openDevice((request) => callServer(user, request));
  await Promise.all([phone.sync(), desk.sync()]);
  link.up = false;

  async function reconnect(device = phone) {
    await desk.sync();
    Object.assign(link, { up: true, replies: true });
    await device.sync();
    return (await user.get('/watchlists')).body.watchlists;
  }
  const open = (storage = phone.storage, options = {}) =>
    openDevice(transport, { storage, ...options });
  return { server, user, phone, desk, link, open, reconnect };
}
