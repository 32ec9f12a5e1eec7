import { object } from 'yup';
import { notFound, validate } from '../errors.js';
import { SETTINGS } from '../settings.js';
import { MAX_WATCHLISTS, orderItems, TOO_MANY_LISTS, watchlistSchema } from '../watchlists.js';

export const RESTORE_DAYS = 30;

/**
 * A kind of synced record, as both sides know it. `parse(input, id)` gives the fields to store or
 * throws a Refusal, and `label(record)` names a record to its user.
 */
export const WATCHLISTS = {
  name: 'watchlists',
  path: '/watchlists',
  limit: MAX_WATCHLISTS,
  limitMessage: TOO_MANY_LISTS,
  restorable: true,
  label: (list) => `“${list.name}”`,
  parse(input) {
    const { name, viewMode, items } = validate(watchlistSchema, input);
    return { name, viewMode, items: orderItems(items) };
  },
};

export const USER_SETTINGS = {
  name: 'settings',
  path: '/settings',
  label: () => 'your settings',
  parse(input, key) {
    if (!Object.keys(SETTINGS).includes(key)) throw notFound('There is no such setting.');
    return validate(object({ value: SETTINGS[key].required() }), input);
  },
};
