/** The web app is served by its backend. */
export const SERVER_URL = window.location.origin;
