const BEHIND_BYTES = 64 * 1024;
const HOPELESS_BYTES = 1024 * 1024;
const TEXT_FRAME = 0x81;
const [OPEN, COMMA, CLOSE] = Buffer.from('[,]');

/** A message or a row, encoded once however many clients it goes to. */
export const toBytes = (value) => Buffer.from(JSON.stringify(value));

/** An unmasked text frame (RFC 6455, 5.2) whose last `length` bytes are still to be filled in. */
function blankFrame(length) {
  const lengthBytes = length < 126 ? 0 : length < 0x10000 ? 2 : 8;
  const frame = Buffer.allocUnsafe(2 + lengthBytes + length);
  frame[0] = TEXT_FRAME;
  frame[1] = lengthBytes === 0 ? length : lengthBytes === 2 ? 126 : 127;
  if (lengthBytes === 2) frame.writeUInt16BE(length, 2);
  if (lengthBytes === 8) frame.writeBigUInt64BE(BigInt(length), 2);
  return frame;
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

  #write(frame) {
    if (this.#ws.readyState !== this.#ws.OPEN) return;
    if (this.#socket.writableLength > HOPELESS_BYTES) return this.#ws.terminate();
    this.#socket.write(frame);
  }

  send(bytes) {
    const frame = blankFrame(bytes.length);
    frame.set(bytes, frame.length - bytes.length);
    this.#write(frame);
  }

  /** Sends the `row` of each channel that has one, as a JSON array. */
  sendRows(channels) {
    if (this.#behind) return;
    let length = 1;
    for (const { row } of channels) if (row !== null) length += row.length + 1;
    if (length === 1) return;

    const frame = blankFrame(length);
    const start = frame.length - length;
    let offset = start;
    for (const { row } of channels) {
      if (row === null) continue;
      frame[offset] = COMMA;
      frame.set(row, offset + 1);
      offset += row.length + 1;
    }
    frame[start] = OPEN;
    frame[offset] = CLOSE;
    this.#write(frame);

    if (this.#socket.writableLength <= BEHIND_BYTES) return;
    this.#behind = true;
    this.#socket.once('drain', () => {
      this.#behind = false;
      this.#onCaughtUp();
    });
  }
}
