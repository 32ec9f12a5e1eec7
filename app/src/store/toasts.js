import { create } from 'zustand';

const SHOWN_MS = 5000;

export const useToast = create(() => ({ toasts: [] }));

let nextId = 0;

export const dismissToast = (id) =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

/** `action` is `{ label, onPress }`. A toast replaces an earlier one with the same `key`. */
export function showToast(message, { action, key = message } = {}) {
  const toast = { id: nextId++, key, message, action };
  useToast.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.key !== key), toast],
  }));
  setTimeout(() => dismissToast(toast.id), SHOWN_MS);
}
