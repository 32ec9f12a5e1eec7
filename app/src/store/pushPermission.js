import { create } from 'zustand';
import { notifier } from '../services/notifier';

/** 'granted', 'denied', 'undetermined' or 'unsupported'; null until it is read. */
export const usePushPermission = create(() => ({ permission: null }));

export async function readPushPermission() {
  usePushPermission.setState({ permission: await notifier.permission() });
}

/** The system shows its question only while it has no answer. */
export async function askPushPermission() {
  const permission = await notifier.ask();
  usePushPermission.setState({ permission });
  return permission;
}
