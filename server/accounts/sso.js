import { userIdKey } from '@fmd/core/accounts.js';
import { invalid, Refusal } from '@fmd/core/errors.js';
import { MINUTE } from '@fmd/core/time.js';
import * as oidc from 'openid-client';
import { keepChallenge, takeChallenge } from './challenges.js';
import { getOrg } from './orgs.js';
import { digest, randomSecret } from './secrets.js';
import { getUser } from './users.js';

const PHONE_RETURN = 'fmd://sso';
const STARTS = { limit: 30, window: 15 * MINUTE };
const text = { type: 'string', maxLength: 512, pattern: '^[ -~]+$' };

const open = (summary, ...required) => ({
  config: { access: 'open' },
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

function connect({ issuer, clientId, clientSecret }) {
  const execute = issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [];
  const proof = clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None();
  return oidc.discovery(new URL(issuer), clientId, undefined, proof, { execute, timeout: 8 });
}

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
    if (!org) throw invalid('Single sign-on is not set up for this User ID.');
    return { user, org };
  }

  async function start(request, reply) {
    const { redirect_uri: returnTo, state: appState, code_challenge: appChallenge } = request.query;
    if (![PHONE_RETURN, `${originOf(request)}/app/sso`].includes(returnTo)) {
      throw invalid("That is not this app's return address.");
    }
    const { user, org } = await findAccount(request.params.id);
    await attempts.count(`sso ${user.id} ${request.ip}`, STARTS);
    const [state, nonce, verifier] = [randomSecret(), randomSecret(), randomSecret()];
    const content = { returnTo, appState, appChallenge, nonce, verifier };
    await keep(`sso state ${state}`, user.id, content, 10 * MINUTE);

    const page = oidc.buildAuthorizationUrl(await connect(org), {
      redirect_uri: `${originOf(request)}/auth/sso/callback`,
      scope: 'openid profile email',
      login_hint: user.userId,
      code_challenge: digest(verifier),
      code_challenge_method: 'S256',
      state,
      nonce,
    });
    return reply.redirect(page.href);
  }

  async function issueCode(request, { owner, content }) {
    const { user, org } = await findAccount(owner);
    const tokens = await oidc.authorizationCodeGrant(
      await connect(org),
      new URL(request.url, originOf(request)),
      {
        pkceCodeVerifier: content.verifier,
        expectedState: request.query.state,
        expectedNonce: content.nonce,
      },
    );
    const claims = tokens.claims();
    const identity = claims[org.claim];
    const unverified = org.claim === 'email' && claims.email_verified === false;
    if (
      typeof identity !== 'string' ||
      unverified ||
      userIdKey(identity) !== userIdKey(user.userId)
    ) {
      throw invalid('You signed in as someone other than the User ID entered.');
    }
    const code = randomSecret();
    await keep(`sso code ${digest(code)}`, owner, { appChallenge: content.appChallenge }, MINUTE);
    return { code };
  }

  async function callback(request, reply) {
    const begun = await take(`sso state ${request.query.state}`);
    if (!begun) throw invalid('This sign-in has expired. Start again in the app.');
    const result = await issueCode(request, begun).catch((error) => {
      log.warn({ cause: error.message }, 'A single sign-on was refused');
      const message =
        error instanceof Refusal ? error.message : 'Your organisation did not confirm the sign-in.';
      return { error: 'access_denied', error_description: message };
    });
    const { returnTo, appState } = begun.content;
    return reply.redirect(`${returnTo}?${new URLSearchParams({ ...result, state: appState })}`);
  }

  return {
    async begin(user, request) {
      await findAccount(user.id);
      return { ssoUrl: `${originOf(request)}/auth/sso/start/${user.id}` };
    },

    async check(user, { code = '', codeVerifier = '' }) {
      const issued = await take(`sso code ${digest(code)}`);
      if (issued?.owner !== user.id || issued.content.appChallenge !== digest(codeVerifier)) {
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
