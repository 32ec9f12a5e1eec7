export const LINK_ROOT = 'app';

export const forgetLink = () => window.history.replaceState(null, '', `/${LINK_ROOT}/`);

export function expectRelaunch() {}

/** The address bar holds a link through sign-in, and the navigator reads it from there. */
export const linkSource = {};
