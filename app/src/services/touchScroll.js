/** On a phone, an active gesture already takes the touch from the scroll view. */
export const blockTouchScroll = () => () => {};
