import { liveRows, present, syncedRows } from './records.js';
import { applyWrite } from './writes.js';

const tags = ['Sync'];
const versioned = {
  type: 'object',
  required: ['version'],
  properties: { version: { type: 'integer', minimum: 0 } },
  additionalProperties: true,
};
const params = {
  type: 'object',
  required: ['id'],
  properties: { id: { type: 'string', pattern: '^[A-Za-z0-9_-]{1,64}$' } },
};
const headers = {
  type: 'object',
  properties: { 'idempotency-key': { type: 'string', maxLength: 200 } },
};

function kindRoutes(app, platform, kind) {
  const { db } = platform.store;
  const described = (summary, input) => ({ schema: { summary, tags, params, headers, ...input } });
  const handle = (action) => async (request, reply) => {
    const { version } = action === 'delete' ? request.query : request.body;
    const { id } = request.params;
    const write = { action, owner: request.user.id, id, version, input: request.body };
    const key = request.headers['idempotency-key'];
    const { status, body } = await applyWrite(platform, kind, write, key);
    await platform.bus.settle();
    return reply.code(status).send(body);
  };

  app.get(kind.path, { schema: { summary: `List your ${kind.name}`, tags } }, async ({ user }) => ({
    [kind.name]: await present(db, kind, user.id, await liveRows(db, kind, user.id)),
  }));
  app.put(
    `${kind.path}/:id`,
    described(`Save one of your ${kind.name}; version 0 creates it`, { body: versioned }),
    handle('put'),
  );
  app.delete(
    `${kind.path}/:id`,
    described(`Delete one of your ${kind.name}`, { querystring: versioned }),
    handle('delete'),
  );
  if (!kind.restorable) return;
  app.post(
    `${kind.path}/:id/restore`,
    described(`Restore one of your deleted ${kind.name}`, { body: versioned }),
    handle('restore'),
  );
}

export function syncRoutes(app, platform, kinds) {
  const { store, clock } = platform;
  for (const kind of kinds) kindRoutes(app, platform, kind);

  const schema = { summary: 'All your synced records, with those deleted lately', tags };
  app.get('/sync', { schema }, async ({ user }) => {
    const all = await syncedRows(store.db, user.id, clock.now());
    const records = {};
    for (const kind of kinds) {
      const rows = all.filter((row) => row.kind === kind.name);
      records[kind.name] = await present(store.db, kind, user.id, rows);
    }
    return { records };
  });
}
