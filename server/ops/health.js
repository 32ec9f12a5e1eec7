import { MESSAGES, Refusal } from '@fmd/core/errors.js';
import { SECOND } from '@fmd/core/time.js';
import { endsWithin } from '../platform/patience.js';

const ANSWER_MS = 3 * SECOND;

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
      const query = store.db.selectFrom('migrations').select('name').limit(1).execute();
      if (!(await endsWithin(ANSWER_MS, query))) throw new Error('The query timed out.');
    } catch (error) {
      request.log.error({ err: error }, 'The database does not answer');
      throw unavailable();
    }
    return { status: 'ready' };
  });
}
