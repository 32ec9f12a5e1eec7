import cookie from '@fastify/cookie';
import Fastify, { LogController } from 'fastify';
import { guardRoutes } from './access.js';
import { answerErrors } from './errors.js';
import { serveWebApp } from './web-app.js';

export async function createHttp(platform, subjects) {
  const app = Fastify({
    loggerInstance: platform.log,
    logController: new LogController({ disableRequestLogging: true }),
  });
  await app.register(cookie);
  answerErrors(app);
  guardRoutes(app, subjects.accounts);

  app.get(
    '/health',
    { config: { access: 'open' }, schema: { summary: 'Whether the process is up' } },
    () => ({ status: 'ok', demo: platform.config.demo }),
  );
  await serveWebApp(app);
  for (const subject of Object.values(subjects)) {
    if (subject.routes) await app.register(async (scope) => subject.routes(scope));
  }
  return app;
}
