import { useQuoteFeed } from '../hooks/useQuoteFeed';
import { useStream } from '../hooks/useStream';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { Navigator } from './Navigator';

/** Runs for as long as a subscriber is signed in. Apart, so that it never redraws the screens. */
function Services() {
  useStream();
  useQuoteFeed();
  useSyncEngine();
  return null;
}

export function SignedIn() {
  return (
    <>
      <Services />
      <Navigator />
    </>
  );
}
