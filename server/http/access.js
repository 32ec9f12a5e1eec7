import { requireEntitlement, requireSubscription } from '../accounts/entitlements.js';

export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * A route's `config.access` is 'open', 'session' (signed in), 'feed' (a feed key) or, when it says
 * nothing, 'subscriber'. `config.feature` also names an entitlement.
 */
export const accessOf = (route) => route.config?.access ?? 'subscriber';

export function guardRoutes(app, { accounts, countRequest }) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('feed', null);

  async function admit(request, access) {
    if (access === 'feed') {
      request.feed = await accounts.authenticateFeed(bearerToken(request));
      return;
    }
    const { user, sessionId } = await accounts.authenticate(bearerToken(request));
    request.user = user;
    request.sessionId = sessionId;
    if (access !== 'session') requireSubscription(user);
    const { feature } = request.routeOptions.config;
    if (feature) requireEntitlement(user, feature);
  }

  app.addHook('onRequest', async (request, reply) => {
    const access = accessOf(request.routeOptions);
    // Each open route has its own allowance: a flood of handshakes must not keep an office from
    // signing in, nor fail the load balancer's health check.
    if (access === 'open' || request.is404) return countRequest(request, request.routeOptions.url);
    // No cache may replay an old price, or one user's data to the next.
    reply.header('cache-control', 'no-store');
    try {
      await admit(request, access);
    } finally {
      // A feed is the operator's own, and a refused tick is worse than a busy server.
      if (!request.feed) await countRequest(request, 'refused');
    }
  });
}
