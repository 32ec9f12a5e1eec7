const BEHIND_BYTES = 64 * 1024;
const HOPELESS_BYTES = 1024 * 1024;

/** JSON as its UTF-8 bytes, one to a character: encoded once, then joined and written as it is. */
export function toBytes(value) {
  const text = JSON.stringify(value);
  const ascii = Buffer.byteLength(text) === text.length;
  return ascii ? text : Buffer.from(text).toString('latin1');
}

/** The start of an unmasked text frame (RFC 6455, 5.2). */
function frameHeader(length) {
  if (length < 126) return String.fromCharCode(0x81, length);
  if (length < 0x10000) return String.fromCharCode(0x81, 126, length >> 8, length & 0xff);
  const header = Buffer.from([0x81, 127, 0, 0, 0, 0, 0, 0, 0, 0]);
  header.writeUInt32BE(length, 6);
  return header.toString('latin1');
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
  #rows = '';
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
    this.#socket.write(frameHeader(bytes.length) + bytes, 'latin1');
  }

  /** Adds a delta row to the next frame, and says whether it is the first. */
  addRow(bytes) {
    if (this.#behind) return false;
    const first = this.#rows === '';
    this.#rows += first ? bytes : ',' + bytes;
    return first;
  }

  sendRows() {
    this.send('[' + this.#rows + ']');
    this.#rows = '';
    if (this.#socket.writableLength <= BEHIND_BYTES) return;
    this.#behind = true;
    this.#socket.once('drain', () => {
      this.#behind = false;
      this.#onCaughtUp();
    });
  }
}
