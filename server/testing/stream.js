import { EventEmitter, once } from 'node:events';
import { createQuoteDecoder } from '@fmd/core/stream/wire.js';
import WebSocket from 'ws';

const WAIT_MS = 20_000;

/** A client of /stream that has sent nothing yet. The server closes it when it stops. */
export async function connectTo(url) {
  const ws = new WebSocket(`${url}/stream`);
  const decoder = createQuoteDecoder();
  const arrivals = new EventEmitter();
  const messages = [];
  const unread = [];
  const quotes = new Map();

  ws.on('message', (data) => {
    const message = JSON.parse(data);
    messages.push(message);
    unread.push(message);
    for (const quote of decoder.read(message)) quotes.set(quote.ric, quote);
    arrivals.emit('message');
  });
  const closed = new Promise((resolve) => ws.once('close', resolve));
  await once(ws, 'open');

  async function until(find) {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const found = find();
      if (found) return found;
      await once(arrivals, 'message', { signal });
    }
  }

  const send = (message) => ws.send(JSON.stringify(message));
  const next = (type) =>
    until(() => {
      const index = unread.findIndex((message) => message.type === type);
      return index >= 0 && unread.splice(index, 1)[0];
    });

  return {
    ws,
    messages,
    quotes,
    /** Resolves to the close code. */
    closed,
    send,
    /** The oldest message of this type that `next` has not given yet. */
    next,
    /** The symbol's quote, once it passes `test`. */
    quote: (ric, test = () => true) =>
      until(() => quotes.has(ric) && test(quotes.get(ric)) && quotes.get(ric)),
    auth(token) {
      send({ type: 'auth', token });
      return next('ready');
    },
    /** Resolves to the snapshot, by when everything sent before it has arrived too. */
    async watch(rics) {
      send({ type: 'watch', rics });
      return (await next('quotes')).quotes;
    },
  };
}

/** The same, for a server from `startServer`. */
export async function connectStream(server) {
  if (!server.app.server.listening) await server.listen();
  return connectTo(`http://127.0.0.1:${server.app.server.address().port}`);
}

/** A signed-in client, for a `session` from `server.signIn()`. It closes when its token expires. */
export async function openStream(server, session) {
  const stream = await connectStream(server);
  await stream.auth(await session.token());
  return stream;
}
