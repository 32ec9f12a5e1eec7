/** The backend's address, set when the app is built. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

export const SIGN_ON_RETURN = 'fmd://sso';
