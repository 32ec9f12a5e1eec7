// A whole feed: it adds one instrument, then streams its price and reconnects when it must.
//   FMD_FEED_KEY=$(fmd key add example) node examples/feed.js http://127.0.0.1:8080
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

const [url = 'http://127.0.0.1:8080'] = process.argv.slice(2);
const headers = { authorization: `Bearer ${process.env.FMD_FEED_KEY}` };
const ric = 'EXAMPLE';

// CRYPTO is the venue that is always open.
const instrument = {
  ric,
  name: 'Example',
  assetClass: 'equity',
  currency: 'USD',
  exchange: 'CRYPTO',
};
const response = await fetch(`${url}/ingest/instruments`, {
  method: 'POST',
  headers: { ...headers, 'content-type': 'application/json' },
  body: JSON.stringify({ instruments: [instrument] }),
});
if (!response.ok) throw new Error((await response.json()).message);
console.log(`Sending ${ric} to ${url}. Stop with Ctrl-C.`);

// Prices are decimal strings. Your source's would go here.
function nextTick() {
  const last = `100.${String(Math.floor(Math.random() * 100)).padStart(2, '0')}`;
  return { ric, asOf: new Date().toISOString(), last, previousClose: '100.00' };
}

for (;;) {
  const socket = new WebSocket(`${url}/ingest/stream`, { headers });
  socket.on('error', (error) => console.error(error.message));
  socket.on('message', (data) => {
    const { rejected = [], message } = JSON.parse(data);
    if (message) console.error(message);
    for (const { reason } of rejected) console.error(reason);
  });
  // With no new price, send an empty batch at least every 30 s as a heartbeat.
  const timer = setInterval(() => {
    if (socket.readyState === socket.OPEN) socket.send(JSON.stringify({ ticks: [nextTick()] }));
  }, 250);
  await new Promise((resolve) => socket.once('close', resolve));
  clearInterval(timer);
  await sleep(1000);
}
