import { userIdKey } from '@fmd/core/accounts.js';
import { invalid, Refusal } from '@fmd/core/errors.js';
import { MINUTE } from '@fmd/core/time.js';
import { keepChallenge, takeChallenge } from './challenges.js';
import { beginVisit, identifyVisitor } from './openid.js';
import { getOrg } from './orgs.js';
import { digest, randomSecret } from './secrets.js';
import { getUser } from './users.js';

const PHONE_RETURN = 'fmd://sso';
const STARTS = { limit: 30, window: 15 * MINUTE };
const text = { type: 'string', maxLength: 512, pattern: '^[ -~]+$' };

/** These routes are opened in a browser, where a person reads the refusal. */
function explainToPerson(error, _request, reply) {
  if (!(error instanceof Refusal || error.validation)) throw error;
  const message = error.validation ? 'Start signing in from the app.' : error.message;
  const page = `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
<title>Sign-in</title><p style="font: 17px system-ui; margin: 48px 24px">${message}</p></html>`;
  return reply
    .code(error.status ?? 400)
    .type('text/html; charset=utf-8')
    .send(page);
}

const open = (summary, ...required) => ({
  config: { access: 'open' },
  errorHandler: explainToPerson,
  schema: {
    summary,
    tags: ['accounts'],
    querystring: {
      type: 'object',
      required,
      properties: Object.fromEntries(required.map((name) => [name, text])),
    },
  },
});

/**
 * Single sign-on has two legs, each with PKCE and state: the app to this server, and this server to
 * the organisation's OpenID provider. The app gets a code of ours, never the provider's tokens.
 */
export function createSsoMethod({ store, clock, config, log }, { attempts }) {
  const originOf = (request) =>
    new URL(config.publicUrl ?? `${request.protocol}://${request.host}`).origin;
  const take = (key) => store.write((trx) => takeChallenge(trx, key, clock.now()));
  const keep = (key, owner, content, life) =>
    store.write((trx) =>
      keepChallenge(trx, { key, owner, content, expiresAt: clock.now() + life }),
    );

  async function findAccount(id) {
    const user = await getUser(store.db, id);
    const org = user?.signInMethod === 'sso' && (await getOrg(store.db, user.orgId));
    if (!org) throw invalid('Single sign-on is not set up. Contact your administrator.');
    return { user, org };
  }

  const toApp = ({ returnTo, state }, result) =>
    `${returnTo}?${new URLSearchParams({ ...result, state })}`;

  const failureFor = (app, otherwise) => (error) => {
    log.warn({ cause: error.message }, 'A single sign-on failed');
    const message = error instanceof Refusal ? error.message : otherwise;
    return toApp(app, { error: 'access_denied', error_description: message });
  };

  async function toProvider(request, app) {
    const { user, org } = await findAccount(request.params.id);
    await attempts.count(user.id, { [`sso ${request.ip}`]: STARTS });
    const { page, visit } = await beginVisit(org, {
      callback: `${originOf(request)}/auth/sso/callback`,
      userId: user.userId,
      afresh: request.query.prompt === 'login',
    });
    await keep(`sso state ${visit.state}`, user.id, { app, visit }, 10 * MINUTE);
    return page;
  }

  async function start(request, reply) {
    const { redirect_uri: returnTo, state, code_challenge: challenge } = request.query;
    if (![PHONE_RETURN, `${originOf(request)}/app/sso`].includes(returnTo)) {
      throw invalid("That is not this app's return address.");
    }
    const app = { returnTo, state, challenge };
    const failure = failureFor(app, "Your organisation's sign-in page is not answering.");
    return reply.redirect(await toProvider(request, app).catch(failure));
  }

  async function issueCode(query, owner, { app, visit }) {
    const { user, org } = await findAccount(owner);
    const identity = await identifyVisitor(org, visit, query);
    if (userIdKey(identity) !== userIdKey(user.userId)) {
      throw invalid('You signed in as someone other than the User ID entered.');
    }
    const code = randomSecret();
    await keep(`sso code ${digest(code)}`, owner, { challenge: app.challenge }, MINUTE);
    return toApp(app, { code });
  }

  async function callback({ query }, reply) {
    const begun = await take(`sso state ${query.state}`);
    if (!begun) throw invalid('This sign-in has expired. Close this page and start again.');
    const failure = failureFor(begun.content.app, 'Your organisation did not confirm the sign-in.');
    return reply.redirect(await issueCode(query, begun.owner, begun.content).catch(failure));
  }

  return {
    begin: (user, request) => ({ ssoUrl: `${originOf(request)}/auth/sso/start/${user.id}` }),

    async check(user, { code = '', codeVerifier = '' }) {
      const issued = await take(`sso code ${digest(code)}`);
      if (issued?.owner !== user.id || issued.content.challenge !== digest(codeVerifier)) {
        throw new Refusal(401, 'credentials', 'That sign-in could not be verified. Try again.');
      }
    },

    routes(app) {
      app.get(
        '/auth/sso/start/:id',
        open("Go to the organisation's page", 'redirect_uri', 'state', 'code_challenge'),
        start,
      );
      app.get('/auth/sso/callback', open("Return from the organisation's page", 'state'), callback);
    },
  };
}
