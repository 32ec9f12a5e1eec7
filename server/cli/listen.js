import { InvalidArgumentError } from 'commander';

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('Use a number from 0 to 65535.');
  }
  return Number(text);
}

export const withListenOptions = (command) =>
  command
    .option('--port <number>', 'the port; 0 picks a free one', parsePort, 8080)
    .option('--host <address>', 'the address to listen on', '127.0.0.1');

export async function listen(server, { host, port }) {
  try {
    return await server.app.listen({ host, port });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause: error });
  }
}

/** Says that the server is ready, and calls `stop` on the first SIGINT or SIGTERM. */
export async function runUntilSignal(url, stop, bus) {
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, resolve);
  });
  console.log(`Ready at ${url}/app/`);
  // Its users, instruments and rules in memory are wrong by then, and only a start reads them anew.
  const outrun = await Promise.race([signalled.then(() => false), bus.outrun.then(() => true)]);
  await stop();
  if (outrun) throw new Error('This server was cut off for too long to catch up. Start it again.');
}
