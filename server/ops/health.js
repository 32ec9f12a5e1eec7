import { MESSAGES, Refusal } from '@fmd/core/errors.js';

const open = (summary) => ({
  config: { access: 'open' },
  schema: { summary, tags: ['operation'] },
});

const unavailable = () => new Refusal(503, 'unavailable', MESSAGES.unavailable);

export function healthRoutes(app, { config, store, bus }) {
  app.get('/health', open('Whether the process is up'), () => ({
    status: 'ok',
    demo: config.demo,
  }));

  app.get('/ready', open('Whether the database, and NATS if set, answer'), async (request) => {
    if (!bus.isLinked()) throw unavailable();
    try {
      await store.db.selectFrom('migrations').select('name').limit(1).execute();
    } catch (error) {
      request.log.error({ err: error }, 'The database does not answer');
      throw unavailable();
    }
    return { status: 'ready' };
  });
}
