import { Refusal } from '@fmd/core/errors.js';

export const SOCKETS_PER_USER = 20;

/** The signed-in clients, by user. */
export function createAudience() {
  const byOwner = new Map();
  const all = new Set();

  return {
    all,
    of: (owner) => byOwner.get(owner) ?? [],
    add(client) {
      const clients = byOwner.get(client.user.id) ?? new Set();
      byOwner.set(client.user.id, clients.add(client));
      all.add(client);
      if (clients.size <= SOCKETS_PER_USER) return;
      // The oldest gives way: it is the likeliest to belong to a phone that lost its signal.
      const [oldest] = clients;
      oldest.refuse(new Refusal(429, 'rate_limited', 'This user has too many open streams.'));
    },
    remove(client) {
      if (!all.delete(client)) return;
      const clients = byOwner.get(client.user.id);
      clients.delete(client);
      if (clients.size === 0) byOwner.delete(client.user.id);
    },
  };
}
