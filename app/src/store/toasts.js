import { create } from 'zustand';

const MAX_WAITING = 20;

export const useToast = create(() => ({ toasts: [] }));

let nextId = 0;

export const dismissToast = (id) =>
  useToast.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));

export const clearToasts = () => useToast.setState({ toasts: [] });

/**
 * `action` is `{ label, onPress }`. A toast replaces an earlier one with the same `key`.
 * A `sticky` one stays until it is tapped, and is never pushed out by later ones.
 */
export function showToast(message, { action, sticky, key = message } = {}) {
  useToast.setState(({ toasts }) => {
    const others = toasts.filter((shown) => shown.key !== key);
    const kept = others.filter((old, index) => old.sticky || index > others.length - MAX_WAITING);
    return { toasts: [...kept, { id: nextId++, key, message, action, sticky }] };
  });
}
