import { HOUR, SECOND } from '@fmd/core/time.js';
import { stream, useConnection } from './stream';

let sockets;
const isConnected = () => useConnection.getState().connected;
const say = (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) });
// The server's clock is an hour out, which must not matter.
const stamped = (type, age = 0) => ({
  type,
  serverTime: new Date(Date.now() - HOUR - age).toISOString(),
});

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = function WebSocket() {
    this.close = jest.fn();
    sockets.push(this);
  };
  stream.open();
  say(stamped('ready'));
});
afterEach(() => stream.close());

test('two missed heartbeats end the connection, and a new one is tried (case 28)', () => {
  jest.advanceTimersByTime(10 * SECOND);
  expect(isConnected()).toBe(true);
  jest.advanceTimersByTime(3 * SECOND);
  expect(isConnected()).toBe(false);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("a frame that waited out the device's sleep is not delivered (case 29)", () => {
  const onFrame = jest.fn();
  const stop = stream.on('frame', onFrame);
  jest.setSystemTime(Date.now() + 2 * HOUR);
  say([['A', 1, 7]]);
  stop();
  expect(onFrame).not.toHaveBeenCalled();
  expect(isConnected()).toBe(false);
});

test('a connection whose messages come ever later is given up', () => {
  for (const age of [0, 4, 8, 12]) {
    expect(isConnected()).toBe(true);
    jest.advanceTimersByTime(9 * SECOND);
    say(stamped('heartbeat', age * SECOND));
  }
  expect(isConnected()).toBe(false);
});
