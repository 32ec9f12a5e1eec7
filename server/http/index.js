import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify, { LogController } from 'fastify';
import { healthRoutes } from '../ops/health.js';
import { guardRoutes } from './access.js';
import { drainOnClose } from './drain.js';
import { answerError, answerNotFound } from './errors.js';
import { secureHeaders } from './headers.js';
import { describeRoutes } from './openapi.js';
import { createRateLimit } from './rate-limit.js';
import { WebSocketOrPlainRequest, routeUpgrades } from './upgrades.js';
import { serveWebApp } from './web-app.js';

/** Many clients send the JSON type with every call, also with a DELETE that has no body. */
function allowEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parse(request, text, done),
  );
}

/** A feed's calls may go to any server, so each must see the one before and outlast its server. */
function orderFeedCalls(app, bus) {
  app.addHook('preHandler', async ({ feed }) => {
    if (feed) await bus.catchUp();
  });
  app.addHook('onSend', async ({ feed }) => {
    if (feed) await bus.flush();
  });
}

function logRequests(app) {
  app.addHook('onResponse', async ({ log, method, routeOptions, ip, user }, reply) => {
    const answer = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    log.debug({ method, route: routeOptions.url, ip, user: user?.userId, ...answer }, 'Answered');
  });
}

export async function createHttp(platform, subjects) {
  const { config, log, bus } = platform;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: 60_000,
    http: { IncomingMessage: WebSocketOrPlainRequest },
    frameworkErrors: answerError,
    // A request that reaches a draining server is answered, as its subjects stop only afterwards.
    return503OnClosing: false,
  });
  app.setErrorHandler(answerError).setNotFoundHandler(answerNotFound);
  allowEmptyJson(app);
  routeUpgrades(app);
  drainOnClose(app);
  if (log.isLevelEnabled('debug')) logRequests(app);
  await app.register(cookie);
  await secureHeaders(app, config);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  const countRequest = await createRateLimit(app, config.rateLimit);
  guardRoutes(app, { accounts: subjects.accounts, countRequest });
  if (config.natsUrl) orderFeedCalls(app, bus);
  await describeRoutes(app);
  if (config.metricsToken) {
    (await import('../ops/metrics.js')).serveMetrics(app, platform, subjects);
  }

  healthRoutes(app, platform);
  await serveWebApp(app);
  for (const subject of Object.values(subjects)) {
    if (subject.routes) await app.register(async (scope) => subject.routes(scope));
  }
  return app;
}
