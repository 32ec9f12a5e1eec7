import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { SIGN_ON_RETURN } from './server';

// In the web's pop-up window, hands the result to the page that opened it.
maybeCompleteAuthSession();

/** Opens the organisation's page, and gives the proof that `/auth/token` takes. */
export async function visitOrganisation(ssoUrl) {
  const request = new AuthRequest({ clientId: 'app', redirectUri: SIGN_ON_RETURN });
  const result = await request.promptAsync({ authorizationEndpoint: ssoUrl });
  if (result.type === 'success')
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  if (result.type !== 'error') throw new Error('Sign-in was cancelled.');
  throw new Error(result.params.error_description ?? 'That sign-in could not be verified.');
}
