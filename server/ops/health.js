import { MESSAGES, Refusal } from '@fmd/core/errors.js';

const open = (summary) => ({
  config: { access: 'open' },
  schema: { summary, tags: ['operation'] },
});

export function healthRoutes(app, { config, store }) {
  app.get('/health', open('Whether the process is up'), () => ({
    status: 'ok',
    demo: config.demo,
  }));

  app.get('/ready', open('Whether the database answers'), async (request) => {
    try {
      await store.db.selectFrom('migrations').select('name').limit(1).execute();
    } catch (error) {
      request.log.error({ err: error }, 'The database does not answer');
      throw new Refusal(503, 'unavailable', MESSAGES.unavailable);
    }
    return { status: 'ready' };
  });
}
