import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const ROOT = fileURLToPath(new URL('../../app/dist/', import.meta.url));
const OPEN = { config: { access: 'open' }, schema: { hide: true } };
const WORKERS = ['sw.js', 'notifications.js'];
const BUILT_FILE = /^(_expo\/|assets\/|favicon\.ico$)/;

/** The built app under /app/. Any path that is not a built file is one of the app's own links. */
export async function serveWebApp(app) {
  await app.register(fastifyStatic, {
    root: ROOT,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  app.get('/', OPEN, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', OPEN, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', OPEN, (request, reply) => {
    const path = request.params['*'];
    if (WORKERS.includes(path)) {
      // The first screen's address is /app, which lies outside a worker's default scope.
      return reply.header('service-worker-allowed', '/app').sendFile(path, { maxAge: 0 });
    }
    return BUILT_FILE.test(path)
      ? reply.sendFile(path, { immutable: path !== 'favicon.ico', maxAge: '30d' })
      : reply.sendFile('index.html', { maxAge: 0 });
  });
}
