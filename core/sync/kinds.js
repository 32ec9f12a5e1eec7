import { object } from 'yup';
import { notFound, validate } from '../errors.js';
import { SETTING_NAMES, SETTINGS } from '../settings.js';
import { MAX_WATCHLISTS, orderItems, TOO_MANY_LISTS, watchlistSchema } from '../watchlists.js';

export const RESTORE_DAYS = 30;

/**
 * A kind of synced record, as both sides know it. `parse(input, id)` gives the fields to store or
 * throws a Refusal, and `label(record)` names a record to its user. `serverFields` are the
 * server's own, and outlast a client's write. An edit of one of the `inseparable` fields clashes
 * with another device's edit of any of them.
 */
export const WATCHLISTS = {
  name: 'watchlists',
  path: '/watchlists',
  limit: MAX_WATCHLISTS,
  limitMessage: TOO_MANY_LISTS,
  restorable: true,
  serverFields: ['formerSymbols'],
  label: (list) => `“${list.name}”`,
  parse(input) {
    const { name, viewMode, items } = validate(watchlistSchema, input);
    return { name, viewMode, items: orderItems(items) };
  },
};

export const USER_SETTINGS = {
  name: 'settings',
  path: '/settings',
  label: ({ id }) => SETTING_NAMES[id],
  parse(input, key) {
    if (!Object.keys(SETTINGS).includes(key)) throw notFound('There is no such setting.');
    return validate(object({ value: SETTINGS[key].required() }), input);
  },
};
