import { SECOND } from '@fmd/core/time.js';
import { connect } from '@nats-io/transport-node';
import { endsWithin } from './patience.js';

function readAddresses(urls) {
  const addresses = urls.split(',').map((url) => URL.parse(url.trim()));
  if (!addresses.every((address) => ['nats:', 'tls:'].includes(address?.protocol))) {
    throw new Error('NATS_URL must be nats:// or tls:// addresses, separated by commas.');
  }
  const [{ protocol, username, password }] = addresses;
  const [user, pass] = [username, password].map(decodeURIComponent);
  return {
    servers: addresses.map(({ host }) => host),
    ...(protocol === 'tls:' && { tls: {} }),
    ...(pass ? { user, pass } : user && { token: user }),
  };
}

/** A connection to NATS that comes back by itself. What is posted while it is down is dropped. */
export async function connectNats(urls, log) {
  const options = readAddresses(urls);
  const nats = await connect({
    ...options,
    noEcho: true,
    ignoreAuthErrorAbort: true,
    maxReconnectAttempts: -1,
    reconnectTimeWait: 250,
    pingInterval: 5 * SECOND,
  }).catch((error) => {
    throw new Error(`NATS at ${options.servers} cannot be used: ${error.message}`);
  });

  let connected = true;
  const isConnected = () => connected && !nats.isClosed();
  (async () => {
    for await (const { type } of nats.status()) {
      if (type !== 'disconnect' && type !== 'reconnect') continue;
      connected = type === 'reconnect';
      log.warn({ connected }, 'The link to NATS changed');
    }
  })();

  /** Waits a moment for NATS to confirm what has been posted. */
  const flush = () => isConnected() && endsWithin(SECOND, nats.flush()).catch(() => {});

  return {
    isConnected,
    flush,
    post(subject, bytes) {
      if (isConnected()) nats.publish(subject, bytes);
    },
    listen: (subject, handle) =>
      nats.subscribe(subject, {
        callback(error, message) {
          try {
            if (error) throw error;
            const { buffer, byteOffset, length } = message.data;
            handle(Buffer.from(buffer, byteOffset, length));
          } catch (failure) {
            log.error({ err: failure }, 'A message from another server was lost');
          }
        },
      }),
    async close() {
      await flush();
      await nats.close();
    },
  };
}
