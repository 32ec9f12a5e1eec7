import assert from 'node:assert/strict';
import { ricsOf } from '@fmd/core/watchlists.js';

/** What an applied edit must have done, said without the engine's own code. */
const EFFECTS = {
  create: (before, after) => !before && !after.deletedAt,
  update: (before, after, { fields }) =>
    Object.entries(fields).every(([field, value]) => `${after[field]}` === `${value}`),
  delete: (before, after) => after.deletedAt,
  restore: (before, after) => before.deletedAt && !after.deletedAt,
  add: (before, after, { rics }) => rics.every((ric) => ricsOf(after).includes(ric)),
  remove: (before, after, { ric }) => !ricsOf(after).includes(ric),
  move: (before, after, { ric }) => ricsOf(before).indexOf(ric) !== ricsOf(after).indexOf(ric),
};

/** Rows, names and ids are unique in a run, so no other device can have made such an edit. */
const isUnique = ({ type, kind, fields }) =>
  type === 'add' || (type === 'create' && kind !== 'settings') || Boolean(fields?.name);

function checkStep(before, after, edit) {
  assert.ok(EFFECTS[edit.type](before, after, edit), `A ${edit.type} had no effect`);
  if (!before) return;
  assert.ok(!before.deletedAt || edit.type === 'restore', 'A deleted record returned');
  if (edit.kind !== 'watchlists') return;
  const others = (list) =>
    ricsOf(list).filter((ric) => ric !== edit.ric && !edit.rics?.includes(ric));
  assert.deepEqual(others(after), others(before), 'An edit disturbed other rows');
  assert.equal(after.name, edit.fields?.name ?? before.name, 'An edit undid a rename');
}

/** Records what users asked for and what the server did, and holds the two against each other. */
export function createLedger() {
  const edits = new Map();
  const applied = new Map();
  const histories = new Map();
  const history = (kind, id) => histories.get(`${kind}/${id}`) ?? [];

  return {
    /** Every state of an edit that reaches a device's storage. */
    stored: (edit) => edits.set(edit.key, edit),

    accepted({ key, url, body }) {
      const version = body?.version ?? Number(url.split('=')[1]);
      applied.set(key, new Set(applied.get(key)).add(version));
    },

    latest: (kind) =>
      [...histories].filter(([name]) => name.startsWith(kind)).map(([, all]) => all.at(-1)),

    committed(kind, record) {
      const versions = history(kind, record.id);
      versions[record.version] = record;
      histories.set(`${kind}/${record.id}`, versions);
    },

    check(counts) {
      const written = [...histories.values()].reduce((sum, all) => sum + all.length - 1, 0);
      const sent = [...applied.values()].reduce((sum, versions) => sum + versions.size, 0);
      assert.equal(written, sent, 'A record changed by itself');
      for (const edit of edits.values()) {
        const versions = history(edit.kind, edit.id);
        const [from, ...again] = applied.get(edit.key) ?? [];
        assert.equal(again.length, 0, 'An edit was applied twice');
        if (from !== undefined) {
          assert.ok(!edit.dropped, 'An applied edit was reported as dropped');
          checkStep(versions[from], versions[from + 1], edit);
          counts.applied += 1;
        } else if (edit.dropped) {
          const gone = versions.length === 0 || versions.some((record) => record.deletedAt);
          const mergeable = edit.type === 'add' || edit.type === 'remove';
          assert.ok(gone || !mergeable, 'An edit that clashed with nothing was dropped');
          counts.dropped += 1;
        } else {
          const returned = edit.type === 'remove' && ricsOf(versions.at(-1)).includes(edit.ric);
          assert.ok(!isUnique(edit) && !returned, 'An edit vanished unreported');
          counts.needless += 1;
        }
      }
    },
  };
}
