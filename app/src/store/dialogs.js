import { create } from 'zustand';

export const useDialog = create(() => ({ dialog: null }));

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }` and resolves to the answer. */
export function confirm(question) {
  useDialog.getState().dialog?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useDialog.setState({ dialog: null });
      resolve(agreed);
    };
    useDialog.setState({ dialog: { ...question, answer } });
  });
}
