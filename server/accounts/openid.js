import { invalid } from '@fmd/core/errors.js';
import { digest, randomSecret } from './secrets.js';

// Loaded on first use, since most commands and servers never sign anyone on.
const library = () => import('openid-client');

async function connect({ issuer, clientId, clientSecret }) {
  const { allowInsecureRequests, ClientSecretBasic, discovery, None } = await library();
  const execute = issuer.startsWith('http:') ? [allowInsecureRequests] : [];
  const proof = clientSecret ? ClientSecretBasic(clientSecret) : None();
  return discovery(new URL(issuer), clientId, undefined, proof, { execute, timeout: 8 });
}

/** The address of the organisation's `page`, and the `visit` to keep until the user returns. */
export async function beginVisit(org, { callback, userId, afresh }) {
  const { buildAuthorizationUrl } = await library();
  const [state, nonce, verifier] = [randomSecret(), randomSecret(), randomSecret()];
  const { href } = buildAuthorizationUrl(await connect(org), {
    redirect_uri: callback,
    scope: 'openid profile email',
    login_hint: userId,
    code_challenge: digest(verifier),
    code_challenge_method: 'S256',
    state,
    nonce,
    ...(afresh && { prompt: 'login' }),
  });
  return { page: href, visit: { callback, state, nonce, verifier } };
}

/**
 * Who the provider says has returned with `query`. The code is redeemed for the callback that the
 * visit began with, so a visit begun under another host name cannot be finished here.
 */
export async function identifyVisitor(org, visit, query) {
  const { authorizationCodeGrant, fetchUserInfo } = await library();
  const provider = await connect(org);
  const returned = new URL(`${visit.callback}?${new URLSearchParams(query)}`);
  const tokens = await authorizationCodeGrant(provider, returned, {
    pkceCodeVerifier: visit.verifier,
    expectedState: visit.state,
    expectedNonce: visit.nonce,
  });
  // Many providers keep profile claims out of the ID token.
  const signed = tokens.claims();
  const claims =
    org.claim in signed ? signed : await fetchUserInfo(provider, tokens.access_token, signed.sub);
  const unverified = org.claim === 'email' && String(claims.email_verified) === 'false';
  if (typeof claims[org.claim] !== 'string' || unverified) {
    throw invalid('Your organisation did not say who you are. Contact your administrator.');
  }
  return claims[org.claim];
}
