// What the access walk needs to know about routes that their schemas do not say.

/** Every route that answers without a token, and what guards it instead. */
export const OPEN_ROUTES = {
  'GET /': 'nothing to guard',
  'GET /app': 'nothing to guard',
  'GET /app/*': 'the built app holds no data',
  'GET /health': 'nothing to guard',
  'GET /ready': 'nothing to guard',
  'GET /openapi.json': 'nothing to guard',
  'GET /metrics': 'the metrics token',
  'GET /stream': 'a token in the first message',
  'POST /auth/discover': 'the rate limit',
  'POST /auth/token': 'a password or code',
  'POST /auth/refresh': 'the refresh token',
  'POST /auth/sign-out': 'the refresh token',
  'GET /auth/sso/start/:id': 'nothing to guard',
  'GET /auth/sso/callback': 'the state of a sign-on',
  'GET /report-viewer/pdf': 'a signed ticket',
  'GET /report-viewer/*': 'the viewer holds no report',
};

/** The id of the owner's watchlist and rule, and of a company. */
export const ID = 'probe';
export const RIC = 'AAA';

/** Values for the fields of any route's schema, by name. Other required fields get a plain value. */
export const FIELDS = {
  id: ID,
  watchlist: ID,
  watchlistId: ID,
  ric: RIC,
  rics: RIC,
  q: RIC,
  version: 1,
};

/** Whole parts of a request, for a route that refuses what is made from its schema. */
export const EXAMPLES = {
  'GET /history': { query: { ric: RIC, range: '1D' } },
  'PUT /watchlists/:id': { body: { version: 1, name: 'Taken', items: [] } },
  'PUT /alerts/rules/:id': {
    body: { version: 1, kind: 'price', ric: RIC, condition: 'below', threshold: '1' },
  },
  'POST /alerts/preview': { body: { watchlistId: ID } },
  'POST /alerts/fires/read': { body: { from: 0, to: 1000 } },
};
