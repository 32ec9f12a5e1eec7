/** A browser that starts to scroll cancels the drag. Gives a function that stops blocking. */
export function blockTouchScroll(isBlocked) {
  const block = (event) => isBlocked() && event.cancelable && event.preventDefault();
  document.addEventListener('touchmove', block, { passive: false });
  return () => document.removeEventListener('touchmove', block);
}
