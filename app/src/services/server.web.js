/** The web app is served by its backend. */
export const SERVER_URL = window.location.origin;

export const SIGN_ON_RETURN = `${SERVER_URL}/app/sso`;
