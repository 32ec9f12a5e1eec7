import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify, { LogController } from 'fastify';
import { healthRoutes } from '../ops/health.js';
import { guardRoutes } from './access.js';
import { answerErrors } from './errors.js';
import { secureHeaders } from './headers.js';
import { describeRoutes } from './openapi.js';
import { createRateLimit } from './rate-limit.js';
import { serveWebApp } from './web-app.js';

export async function createHttp(platform, subjects) {
  const { config, log } = platform;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: 60_000,
  });
  await app.register(cookie);
  await secureHeaders(app, config);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  answerErrors(app);
  guardRoutes(app, subjects.accounts, await createRateLimit(app, config.rateLimit));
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
