import { openShelf } from '@fmd/core/sync/shelf.js';
import { create } from 'zustand';
import { storage } from '../services/storage';

/** Values of the signed-in user that stay on this device. */
export const usePreferences = create(() => ({}));

let shelf = null;

export async function openPreferences(owner) {
  const own = openShelf(storage, owner, 'preferences');
  shelf = own;
  const stored = await own.values();
  if (shelf !== own) return;
  const values = Object.fromEntries(stored.map(({ key, value }) => [key, value]));
  usePreferences.setState((newer) => ({ ...values, ...newer }));
}

export function closePreferences() {
  shelf = null;
  usePreferences.setState({}, true);
}

export function setPreference(key, value) {
  usePreferences.setState({ [key]: value });
  shelf?.put(key, { key, value }).catch(() => {});
}
