import { array, number, object, string } from 'yup';
import { invalid, MESSAGES } from './errors.js';

export const MAX_WATCHLISTS = 50;
export const MAX_ITEMS = 200;
const MAX_NAME_LENGTH = 40;
export const VIEW_MODES = ['compact', 'detailed', 'fx'];
export const TOO_MANY_LISTS = `You can have up to ${MAX_WATCHLISTS} watchlists.`;
export const TOO_MANY_ITEMS = `A watchlist holds up to ${MAX_ITEMS} instruments.`;

export const watchlistName = string()
  .typeError('The name must be text.')
  .trim()
  .required('Enter a name for the list.')
  .test(
    'length',
    `Use up to ${MAX_NAME_LENGTH} characters.`,
    (name = '') => [...(name ?? '')].length <= MAX_NAME_LENGTH,
  );

const item = object({
  ric: string().required('Each item needs a ric.').max(64),
  position: number().integer(),
});

export const watchlistSchema = object({
  name: watchlistName,
  viewMode: string().oneOf(VIEW_MODES).default('compact'),
  items: array(item.required())
    .required('Send the items of the list, even if there are none.')
    .max(MAX_ITEMS, TOO_MANY_ITEMS),
});

export const toItems = (rics) => rics.map((ric, position) => ({ ric, position }));
export const ricsOf = (list) => list.items.map(({ ric }) => ric);

/** What a row is called now. The server notes its changes of symbol in `formerSymbols`. */
export function currentSymbol(list, ric) {
  const change = list.formerSymbols?.find(({ former }) => former === ric);
  return change && !ricsOf(list).includes(ric) ? change.ric : ric;
}

/** The fields of a list after a change of symbol, or null where it does not hold that row. */
export function followSymbol(list, { ric, newRic }) {
  const rics = ricsOf(list);
  if (!rics.includes(ric)) return null;
  const follow = (held) => (held === ric ? newRic : held);
  const changes = (list.formerSymbols ?? []).filter((change) => rics.includes(change.ric));
  return {
    items: toItems([...new Set(rics.map(follow))]),
    formerSymbols: [{ former: ric, ric }, ...changes].map((change) => ({
      ...change,
      ric: follow(change.ric),
    })),
  };
}

/** Puts items in the order of their positions and numbers them from 0. */
export function orderItems(items) {
  const rics = items
    .map(({ ric, position }, index) => ({ ric, position: position ?? index }))
    .sort((a, b) => a.position - b.position)
    .map(({ ric }) => ric);
  if (new Set(rics).size < rics.length) throw invalid(MESSAGES.duplicateItem, 'duplicate');
  return toItems(rics);
}
