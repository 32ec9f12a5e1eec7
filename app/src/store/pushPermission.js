import { create } from 'zustand';
import { notifier } from '../services/notifier';

/** 'granted', 'denied', 'undetermined' or 'unsupported'; null until it is read. */
export const usePushPermission = create(() => ({ permission: null }));

export async function readPushPermission() {
  usePushPermission.setState({ permission: await notifier.permission() });
}

let question = null;

/** The system shows its question only while it has no answer. Android takes one at a time. */
export async function askPushPermission() {
  question ??= notifier.ask().finally(() => (question = null));
  const permission = await question;
  usePushPermission.setState({ permission });
  return permission;
}
