import { Linking } from 'react-native';
import { SIGN_ON_RETURN } from './server';

export const LINK_ROOT = undefined;

const UNREAD = Symbol('unread');

let waiting = Linking.getInitialURL();
let follow = null;

Linking.addEventListener('url', ({ url }) => {
  if (url.startsWith(SIGN_ON_RETURN)) return;
  if (follow) follow(url);
  else waiting = url;
});

export function forgetLink() {
  waiting = null;
}

/** Android can close the app's window and keep its code. The next window's link sends no event. */
export function expectRelaunch() {
  waiting = UNREAD;
}

/** The navigator exists only after sign-in. A link that comes earlier waits, and opens once. */
export const linkSource = {
  prefixes: ['fmd://'],
  getInitialURL() {
    const url = waiting === UNREAD ? Linking.getInitialURL() : waiting;
    forgetLink();
    return url;
  },
  subscribe(listener) {
    follow = listener;
    return () => {
      follow = null;
    };
  },
};
