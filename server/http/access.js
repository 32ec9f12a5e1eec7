import { requireEntitlement, requireSubscription } from '../accounts/entitlements.js';

export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * A route's `config.access` is 'open', 'session' (signed in), 'feed' (a feed key) or, when it says
 * nothing, 'subscriber'. `config.feature` also names an entitlement.
 */
export function guardRoutes(app, accounts) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('feed', null);

  app.addHook('onRequest', async (request) => {
    const { access = 'subscriber', feature } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    if (access === 'feed') {
      request.feed = await accounts.authenticateFeed(bearerToken(request));
      return;
    }
    const { user, sessionId } = await accounts.authenticate(bearerToken(request));
    request.user = user;
    request.sessionId = sessionId;
    if (access !== 'session') requireSubscription(user);
    if (feature) requireEntitlement(user, feature);
  });
}
