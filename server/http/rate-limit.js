import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '@fmd/core/errors.js';
import { MINUTE } from '@fmd/core/time.js';

/**
 * Gives `count(request, allowance)`, which refuses past `perMinute`. A signed-in request counts
 * against its user, so an office on one address never shares that allowance. Any other counts
 * against the named allowance of its address (in IPv6, of its /64).
 */
export async function createRateLimit(app, perMinute) {
  await app.register(rateLimit, { global: false });
  const limiter = (keyGenerator) =>
    app.createRateLimit({ max: perMinute, timeWindow: MINUTE, cache: 50_000, keyGenerator });
  const byUser = limiter(({ user }) => user.id);
  const byAddress = new Map();

  function limiterFor(allowance) {
    if (!byAddress.has(allowance)) {
      byAddress.set(
        allowance,
        limiter(({ ip = '' }) => normalizeIP(ip)),
      );
    }
    return byAddress.get(allowance);
  }

  return async function count(request, allowance) {
    const check = request.user ? byUser : limiterFor(allowance);
    const { isExceeded, ttlInSeconds } = await check(request);
    if (!isExceeded) return;
    throw new Refusal(429, 'rate_limited', 'Too many requests. Try again shortly.', {
      retryAfter: ttlInSeconds,
    });
  };
}
