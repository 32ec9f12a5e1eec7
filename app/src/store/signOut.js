import { openQueue } from '@fmd/core/sync/queue.js';
import { storage } from '../services/storage';
import { confirm } from './dialogs';
import { signOut, useSession } from './session';
import { useSync } from './sync';

/** Read from storage, which also holds another tab's edits and those kept under No-access. */
async function countUnsent() {
  const queue = openQueue(storage, useSession.getState().user.id, () => {});
  await queue.load();
  return queue.unsent().length;
}

/** Signs out, first asking if that would lose edits. */
export async function confirmSignOut() {
  const unsent = await countUnsent().catch(() => useSync.getState().unsent);
  const edits = unsent === 1 ? '1 edit has' : `${unsent} edits have`;
  const warning = {
    title: 'Sign out and lose edits?',
    message: `${edits} not been sent yet. Signing out discards unsent edits.`,
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  };
  if (unsent === 0 || (await confirm(warning))) await signOut();
}
