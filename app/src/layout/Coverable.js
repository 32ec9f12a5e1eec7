// A phone's navigator keeps a covered screen's size and scroll position by itself.
export { Fragment as Coverable } from 'react';

export const COVERING = {};
