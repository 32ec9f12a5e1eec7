import { notFound } from '../errors.js';
import { drafts } from './edits.js';
import { USER_SETTINGS, WATCHLISTS } from './kinds.js';

const changing = (edit, kind) => (id, draft) =>
  edit(kind, id, (record) => {
    if (!record) throw notFound('It no longer exists.');
    return draft(record);
  });

/** What a user can do to any kind of record. `edit` is an engine's. */
export function createRecordActions(edit, newId, kind) {
  const change = changing(edit, kind);
  return {
    async create(input, id = newId()) {
      await edit(kind, id, () => drafts.create(kind, input, id));
      return id;
    },
    update: (id, input) => change(id, (record) => drafts.update(kind, record, input)),
    remove: (id) => change(id, (record) => drafts.delete(kind, record)),
  };
}

export function createWatchlistActions(edit, newId) {
  const { create, update, remove } = createRecordActions(edit, newId, WATCHLISTS);
  const change = changing(edit, WATCHLISTS);
  return {
    create: (name) => create({ name, items: [] }),
    rename: (id, name) => update(id, { name }),
    setView: (id, viewMode) => update(id, { viewMode }),
    remove,
    restore: (id) => change(id, () => ({ type: 'restore' })),
    addItems: (id, rics, { index } = {}) => change(id, (list) => drafts.add(list, rics, index)),
    removeItem: (id, ric) => change(id, () => ({ type: 'remove', ric })),
    moveItem: (id, ric, toIndex) => change(id, (list) => drafts.move(list, ric, toIndex)),
  };
}

export const createSetSetting = (edit) => (key, value) =>
  edit(USER_SETTINGS, key, (record) =>
    record
      ? drafts.update(USER_SETTINGS, record, { value })
      : drafts.create(USER_SETTINGS, { value }, key),
  );
