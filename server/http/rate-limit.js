import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@fmd/core/errors.js';
import { MINUTE } from '@fmd/core/time.js';

/**
 * Gives `count(request)`, which refuses past `perMinute`. A signed-in request counts against its
 * user and any other against its address, so an office on one address never shares an allowance.
 */
export async function createRateLimit(app, perMinute) {
  await app.register(rateLimit, { global: false });
  const limiter = (keyGenerator) =>
    app.createRateLimit({ max: perMinute, timeWindow: MINUTE, cache: 50_000, ...keyGenerator });
  const byAddress = limiter();
  const byUser = limiter({ keyGenerator: (request) => request.user.id });

  return async function count(request) {
    const { isExceeded, ttlInSeconds } = await (request.user ? byUser : byAddress)(request);
    if (!isExceeded) return;
    throw new Refusal(429, 'rate_limited', 'Too many requests. Try again shortly.', {
      retryAfter: ttlInSeconds,
    });
  };
}
