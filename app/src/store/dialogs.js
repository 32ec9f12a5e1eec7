import { create } from 'zustand';

export const useDialog = create(() => ({ dialog: null }));

/** Answers an open question with no. */
export const withdrawQuestion = () => useDialog.getState().dialog?.answer(false);

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }` and resolves to the answer. */
export function confirm(question) {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useDialog.setState({ dialog: null });
      resolve(agreed);
    };
    useDialog.setState({ dialog: { ...question, answer } });
  });
}
