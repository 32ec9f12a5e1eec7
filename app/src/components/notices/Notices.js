import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { Dialog } from './Dialog';
import { Toasts } from './Toasts';

const useLayers = create(() => ({ open: [] }));

/**
 * Toasts and the dialog. The app's root and every sheet hold one, and only the topmost draws:
 * a modal covers whatever is outside it, and iOS shows a second one only from within the first.
 */
export function Notices({ inSheet }) {
  const id = useId();
  const typing = useKeyboardShown();
  const topmost = useLayers(({ open }) => (inSheet ? open.at(-1) === id : open.length === 0));
  useEffect(() => {
    if (!inSheet) return undefined;
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id, inSheet]);

  if (!topmost) return null;
  return (
    <>
      <Toasts atTop={inSheet || typing} />
      <Dialog />
    </>
  );
}
