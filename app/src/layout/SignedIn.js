import { useEffect } from 'react';
import { useQuoteFeed } from '../hooks/useQuoteFeed';
import { useNewsStream } from '../hooks/useNewsStream';
import { useUnreadNews } from '../hooks/useReadMarks';
import { useAlertDelivery } from '../hooks/useAlertDelivery';
import { useStream } from '../hooks/useStream';
import { useSyncEngine } from '../hooks/useSyncEngine';
import { withdrawQuestion } from '../store/dialogs';
import { clearToasts } from '../store/toasts';
import { Navigator } from './Navigator';

/** Runs for as long as a subscriber is signed in. Apart, so that it never redraws the screens. */
function Services() {
  useAlertDelivery();
  useStream();
  useQuoteFeed();
  useNewsStream();
  useUnreadNews();
  useSyncEngine();
  // What one user was told or asked is not for the next.
  useEffect(() => clearToasts, []);
  useEffect(() => withdrawQuestion, []);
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
