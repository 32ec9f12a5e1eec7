import { userIdRule } from '@fmd/core/accounts.js';
import { MESSAGES, Refusal, validate } from '@fmd/core/errors.js';
import { MINUTE, SECOND } from '@fmd/core/time.js';
import { bearerToken } from '../http/access.js';
import { SESSION_LIFE, signedOut } from './sessions.js';
import { findUserRow } from './users.js';

const COOKIE = 'fmd_refresh';
// The tight limit is per address, so that a stranger cannot cheaply lock a user out.
const PER_ADDRESS = { limit: 10, window: 15 * MINUTE };
const PER_USER = { limit: 50, window: 15 * MINUTE };

const text = { type: 'string', maxLength: 1024, pattern: '^[^\\u0000]*$' };
const cookieFlag = { type: 'boolean', description: 'Keep the refresh token in an HttpOnly cookie' };

const open = (summary, properties, required = []) => ({
  config: { access: 'open' },
  schema: { summary, tags: ['accounts'], body: { type: ['object', 'null'], properties, required } },
});

export function accountRoutes(app, { store, bus, config, sessions, attempts, methods }) {
  async function findUser(request) {
    const row = await findUserRow(store.db, validate(userIdRule, request.body?.userId));
    if (!row) throw new Refusal(404, 'unknown_user', MESSAGES.unknownUser);
    return row;
  }

  // Behind a proxy that ends TLS, the request itself looks like plain http.
  const secure = config.publicUrl?.startsWith('https:') || 'auto';
  const cookieOptions = { path: '/auth', httpOnly: true, sameSite: 'strict', secure };
  const refreshTokenOf = ({ body, cookies }) =>
    body?.cookie ? cookies[COOKIE] : body?.refreshToken;

  function sendTokens(request, reply, tokens) {
    reply.header('cache-control', 'no-store');
    if (!request.body.cookie) return tokens;
    const { refreshToken, ...rest } = tokens;
    reply.setCookie(COOKIE, refreshToken, { ...cookieOptions, maxAge: SESSION_LIFE / SECOND });
    return rest;
  }

  app.post(
    '/auth/discover',
    open('Find the sign-in method of a User ID', { userId: text }, ['userId']),
    async (request) => {
      const row = await findUser(request);
      const method = row.signInMethod;
      return { method, ...(await methods[method].begin?.(row, request)) };
    },
  );

  app.post(
    '/auth/token',
    open(
      'Sign in with a password, a one-time code or a single sign-on code',
      { userId: text, password: text, code: text, codeVerifier: text, cookie: cookieFlag },
      ['userId'],
    ),
    async (request, reply) => {
      const row = await findUser(request);
      const method = methods[row.signInMethod];
      const shared = { anywhere: PER_USER, ...method.limits };
      const allowance = await attempts.allowanceFor(row.id, request.ip, shared);
      const limits = { [request.ip]: PER_ADDRESS, ...allowance };
      await attempts.count(row.id, limits);
      await method.check(row, request.body);
      await attempts.forgive(row.id, request.ip, limits);
      return sendTokens(request, reply, await sessions.open(row.id));
    },
  );

  app.post(
    '/auth/refresh',
    open('Exchange a refresh token for new tokens', { refreshToken: text, cookie: cookieFlag }),
    async (request, reply) => {
      const refreshToken = refreshTokenOf(request);
      if (!refreshToken) throw signedOut();
      return sendTokens(request, reply, await sessions.refresh(refreshToken));
    },
  );

  app.post(
    '/auth/sign-out',
    open('End the session of either token', { refreshToken: text, cookie: cookieFlag }),
    async (request, reply) => {
      await sessions.end({
        accessToken: bearerToken(request),
        refreshToken: refreshTokenOf(request),
      });
      await bus.settle();
      return reply.clearCookie(COOKIE, cookieOptions).code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'The signed-in user', tags: ['accounts'] },
    },
    (request) => request.user,
  );
}
