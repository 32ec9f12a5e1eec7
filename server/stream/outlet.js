const BEHIND_BYTES = 64 * 1024;
const HOPELESS_BYTES = 1024 * 1024;
const TEXT_FRAME = 0x81;

/**
 * A message or a row in UTF-8, encoded once however many clients it goes to. It is a string with a
 * character for each byte, since strings join faster than buffers and go to a socket as they are.
 */
export function toBytes(value) {
  const json = JSON.stringify(value);
  return Buffer.byteLength(json) === json.length ? json : Buffer.from(json).toString('latin1');
}

/** The header of an unmasked text frame (RFC 6455, 5.2). */
function headerFor(length) {
  const byte = (place) => (length >>> (8 * place)) & 0xff;
  if (length < 126) return String.fromCharCode(TEXT_FRAME, length);
  if (length < 0x10000) return String.fromCharCode(TEXT_FRAME, 126, byte(1), byte(0));
  return String.fromCharCode(TEXT_FRAME, 127, 0, 0, 0, 0, byte(3), byte(2), byte(1), byte(0));
}

/**
 * The sending side of one client. Writes are most of the fan-out's cost, so a message goes to the
 * socket as one ready-made frame. That is safe beside `ws`, which queues nothing of its own while
 * compression is off.
 */
export class Outlet {
  #ws;
  #socket;
  #onCaughtUp;
  #behind = false;

  /** A client that falls behind gets no rows, and `onCaughtUp` is called once it has read all. */
  constructor(ws, socket, onCaughtUp) {
    this.#ws = ws;
    this.#socket = socket;
    this.#onCaughtUp = onCaughtUp;
  }

  send(bytes) {
    if (this.#ws.readyState !== this.#ws.OPEN) return;
    if (this.#socket.writableLength > HOPELESS_BYTES) return this.#ws.terminate();
    this.#socket.write(headerFor(bytes.length) + bytes, 'latin1');
  }

  /** Sends the `row` of each channel that has one, as a JSON array. */
  sendRows(channels) {
    if (this.#behind) return;
    let rows = '';
    for (const { row } of channels) if (row !== null) rows += rows ? `,${row}` : row;
    if (!rows) return;
    this.send(`[${rows}]`);

    if (this.#socket.writableLength <= BEHIND_BYTES) return;
    this.#behind = true;
    this.#socket.once('drain', () => {
      this.#behind = false;
      this.#onCaughtUp();
    });
  }
}
