import { Linking } from 'react-native';

const LINK = /^(?:fmd:\/\/|https?:\/\/[^/]+\/app\/)(instrument|story)\/([^?#]+)/;

/** The screen that `fmd://instrument/RIC` or `fmd://story/ID` opens; on the web, under /app/. */
export function readLink(url) {
  const [, kind, encoded] = LINK.exec(url ?? '') ?? [];
  if (!kind) return null;
  try {
    const value = decodeURIComponent(encoded);
    return kind === 'story' ? ['Story', { id: value }] : ['Instrument', { ric: value }];
  } catch {
    return null;
  }
}

let navigator;
let waiting = null;

function follow(url) {
  waiting = readLink(url) ?? waiting;
  if (!waiting || !navigator?.isReady()) return;
  navigator.navigate(...waiting);
  waiting = null;
}

/** A link that arrives before sign-in waits for this call, and opens once. */
export function followLinks(readyNavigator) {
  navigator = readyNavigator;
  follow();
}

Promise.resolve(Linking.getInitialURL()).then(follow);
Linking.addEventListener('url', ({ url }) => follow(url));
