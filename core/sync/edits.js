import { invalid, MESSAGES, Refusal } from '../errors.js';
import { currentSymbol, MAX_ITEMS, ricsOf, TOO_MANY_ITEMS, toItems } from '../watchlists.js';

export const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const clash = (message = 'It was changed on another device.') => new Refusal(409, 'clash', message);

/** Inserts ahead of the row that the user saw next, wherever that row is by now. */
function insert(list, rics, added, { before, index }) {
  const anchor = before == null ? rics.length : rics.indexOf(before);
  const at = anchor < 0 ? index : anchor;
  return { ...list, items: toItems([...rics.slice(0, at), ...added, ...rics.slice(at)]) };
}

/** Whether a row has left both of the neighbours that it had in `seen`. */
function wasMoved(ric, seen, rics) {
  const neighbours = (order, other) => {
    const kept = new Set(other);
    const common = order.filter((held) => kept.has(held));
    const at = common.indexOf(ric);
    return [common[at - 1], common[at + 1]];
  };
  const [then, now] = [neighbours(seen, rics), neighbours(rics, seen)];
  return then[0] !== now[0] && then[1] !== now[1];
}

const CHANGES = {
  update(record, { fields, was }) {
    for (const [field, value] of Object.entries(fields)) {
      if (!same(record[field], value) && !same(record[field], was[field])) throw clash();
    }
    return { ...record, ...fields };
  },
  delete(record, { was, at }, kind) {
    if (!same(kind.parse(record, record.id), was)) throw clash();
    return { ...record, deletedAt: new Date(at).toISOString() };
  },
  add(list, edit) {
    const rics = ricsOf(list);
    const added = edit.rics.filter((ric) => !rics.includes(ric));
    if (rics.length + added.length > MAX_ITEMS) throw invalid(TOO_MANY_ITEMS, 'limit');
    return insert(list, rics, added, edit);
  },
  remove(list, edit) {
    const ric = currentSymbol(list, edit.ric);
    return { ...list, items: toItems(ricsOf(list).filter((held) => held !== ric)) };
  },
  move(list, edit) {
    const ric = currentSymbol(list, edit.ric);
    const seen = edit.seen.map((held) => (held === edit.ric ? ric : held));
    const rics = ricsOf(list);
    if (!rics.includes(ric)) throw clash('It was removed on another device.');
    const others = rics.filter((held) => held !== ric);
    const moved = insert(list, others, [ric], edit);
    if (!same(moved.items, list.items) && wasMoved(ric, seen, rics)) throw clash();
    return moved;
  },
};

/** The record after an edit. Throws a Refusal where the edit clashes with what is there. */
export function applyEdit(kind, record, edit) {
  if (edit.type === 'create') {
    if (record) return CHANGES.update(record, { fields: edit.fields, was: {} });
    return { ...edit.fields, id: edit.id, version: 0, createdAt: new Date(edit.at).toISOString() };
  }
  if (edit.type === 'delete' && (!record || record.deletedAt)) return record;
  if (!record) throw clash('It no longer exists.');
  if (edit.type === 'restore') return { ...record, deletedAt: undefined };
  if (record.deletedAt) throw clash('It was deleted on another device.');
  return CHANGES[edit.type](record, edit, kind);
}

/** The call that carries an edit from `record`, or null where the edit changes nothing. */
export function toRequest(kind, record, edit) {
  const next = applyEdit(kind, record, edit);
  if (same(next, record)) return null;
  const { version } = next;
  const url = `${kind.path}/${edit.id}`;
  const { key, type } = edit;
  if (type === 'delete') return { key, method: 'delete', url: `${url}?version=${version}` };
  if (type === 'restore') return { key, method: 'post', url: `${url}/restore`, body: { version } };
  return { key, method: 'put', url, body: { ...kind.parse(next, edit.id), version } };
}

const WORDS = {
  create: ({ label, kind }) => `${kind === 'settings' ? 'Changing' : 'Creating'} ${label}`,
  update: ({ label, fields }) =>
    fields.name ? `Renaming ${label} to “${fields.name}”` : `Changing ${label}`,
  delete: ({ label }) => `Deleting ${label}`,
  restore: ({ label }) => `Restoring ${label}`,
  add: ({ label, rics }) =>
    `Adding ${rics.length > 3 ? `${rics.length} instruments` : rics.join(', ')} to ${label}`,
  remove: ({ label, ric }) => `Removing ${ric} from ${label}`,
  move: ({ label, ric }) => `Moving ${ric} in ${label}`,
};

export const describeDrop = (edit, cause) => `${WORDS[edit.type](edit)} was not saved. ${cause}`;

/** Each takes the record as the user sees it and gives the edit, noting what was seen. */
export const drafts = {
  create: (kind, input, id) => ({ type: 'create', fields: kind.parse(input, id) }),
  update(kind, record, input) {
    const parsed = Object.entries(kind.parse({ ...record, ...input }, record.id));
    const differs = ([field, value]) => !same(record[field], value);
    const isBound = ([field]) => kind.inseparable?.includes(field);
    const allBound = parsed.filter(isBound).some(differs);
    const changed = parsed.filter((entry) => differs(entry) || (allBound && isBound(entry)));
    const was = Object.fromEntries(changed.map(([field]) => [field, record[field]]));
    return { type: 'update', fields: Object.fromEntries(changed), was };
  },
  delete: (kind, record) => ({ type: 'delete', was: kind.parse(record, record.id) }),
  add(list, wanted, index = list.items.length) {
    const held = ricsOf(list);
    const rics = [...new Set(wanted)].filter((ric) => !held.includes(ric));
    if (rics.length === 0 && wanted.length > 0) throw invalid(MESSAGES.duplicateItem, 'duplicate');
    return { type: 'add', rics, index, before: held[index] };
  },
  move(list, ric, index) {
    const seen = ricsOf(list);
    return { type: 'move', ric, index, seen, before: seen.filter((held) => held !== ric)[index] };
  },
};
