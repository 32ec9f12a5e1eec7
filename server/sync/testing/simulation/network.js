import { setImmediate as settle } from 'node:timers/promises';

const LOST = 0.1;
const REPEATED = 0.1;

/** Messages under way. Any may be next, so one that is passed over is delayed and overtaken. */
export function createNetwork(random) {
  const wire = [];
  let faulty = true;
  const fails = (share) => faulty && random.next() < share;

  async function carry() {
    const [message] = wire.splice(random.whole(0, wire.length - 1), 1);
    if (fails(LOST)) message?.lose?.();
    else await message?.arrive();
  }

  return {
    carry,
    isQuiet: () => wire.length === 0,
    push: (arrive) => wire.push({ arrive }),

    /** `serve()` runs when the request arrives. A second copy may arrive at any later time. */
    call: (serve) =>
      new Promise((resolve, reject) => {
        const lose = () => reject(new Error('No answer'));
        async function arrive() {
          const answer = await serve().then(
            (body) => () => resolve(body),
            (error) => () => reject(error),
          );
          wire.push({ arrive: answer, lose });
        }
        wire.push({ arrive, lose, isRequest: true });
        if (fails(REPEATED)) wire.push({ arrive: () => serve().catch(() => {}), outlasts: true });
      }),

    /** Delivers the requests that are waiting, and none of their replies. */
    async flood() {
      for (const request of wire.filter(({ isRequest }) => isRequest)) {
        wire.splice(wire.indexOf(request), 1);
        await request.arrive();
      }
    },

    /** Breaks every connection. Second copies are still held by some proxy. */
    cut() {
      for (const message of wire.splice(0)) {
        if (message.outlasts) wire.push(message);
        else message.lose?.();
      }
    },

    /** Delivers everything, from now on without loss. */
    async drain() {
      faulty = false;
      for (await settle(); wire.length > 0; await settle()) await carry();
    },
  };
}
