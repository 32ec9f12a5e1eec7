import { AuthRequest, Prompt } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { SIGN_ON_RETURN } from './server';

const UNVERIFIED = 'That sign-in could not be verified. Try again.';
const BLOCKED = 'Your browser blocked the sign-in window. Press Continue to open it.';

// In the web's pop-up window, hands the result to the page that opened it.
maybeCompleteAuthSession();

function explain({ type, error, params }) {
  if (type === 'locked') return 'The sign-in page is already open in another window.';
  if (type !== 'error') return 'Sign-in was cancelled.';
  // Without our state the return is not from our server, and neither are its words.
  return (error.code !== 'state_mismatch' && params.error_description) || UNVERIFIED;
}

/**
 * Opens the organisation's page, and gives the proof that `/auth/token` takes. `afresh` makes the
 * page ask who is signing in, even if it remembers someone, as is right after a `refused` error.
 */
export async function visitOrganisation(ssoUrl, { afresh }) {
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: SIGN_ON_RETURN,
    prompt: afresh ? Prompt.Login : undefined,
  });
  const result = await request.promptAsync({ authorizationEndpoint: ssoUrl }).catch((cause) => {
    const blocked = cause.code === 'ERR_WEB_BROWSER_BLOCKED';
    throw new Error(blocked ? BLOCKED : "Couldn't open the sign-in page.", { cause });
  });
  if (result.type !== 'success') {
    throw Object.assign(new Error(explain(result)), { refused: result.type === 'error' });
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier };
}
