import { Linking } from 'react-native';
import { SIGN_ON_RETURN } from './server';

export const LINK_ROOT = undefined;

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

/** The navigator exists only after sign-in. A link that comes earlier waits, and opens once. */
export const linkSource = {
  prefixes: ['fmd://'],
  getInitialURL() {
    const url = waiting;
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
