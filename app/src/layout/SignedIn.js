import { useStream } from '../hooks/useStream';
import { Navigator } from './Navigator';

/** Runs for as long as a subscriber is signed in. Apart, so that it never redraws the screens. */
function Services() {
  useStream();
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
