import WebSocket from 'ws';

/** Tries a WebSocket handshake and hangs up. Gives `{ status, headers }`, with 101 for success. */
export const handshake = (url, headers) =>
  new Promise((resolve, reject) => {
    const ws = new WebSocket(url, { headers });
    const answer = (response) =>
      resolve({ status: response.statusCode, headers: response.headers });
    ws.on('error', reject);
    ws.on('upgrade', answer).on('open', () => ws.terminate());
    ws.on('unexpected-response', (_request, response) => answer(response.resume()));
  });
