import { ricsOf, VIEW_MODES } from '@fmd/core/watchlists.js';

function ruleEdit(app, { pick }, ric) {
  const create = () =>
    app.rules.create({ kind: 'price', ric, condition: 'above', threshold: '105' });
  const rule = pick(app.state().records.rules.filter(({ deletedAt }) => !deletedAt));
  if (!rule) return create();
  return pick([
    create,
    () => app.rules.update(rule.id, { enabled: !rule.enabled }),
    () => app.rules.update(rule.id, { threshold: pick(['104', '105', '106']) }),
    () => app.rules.remove(rule.id),
  ])();
}

/** Makes one edit that a user could make. `unique()` names rows and lists; rules watch `ruleRic`. */
export function editAtRandom(app, random, { unique, ruleRic }) {
  const { pick, whole } = random;
  // Mostly the oldest list, so that devices often clash.
  const lists = app.state().records.watchlists;
  const list = pick([lists[0], pick(lists)]);
  if (!list) return app.create(unique());
  const { id } = list;
  if (list.deletedAt) return app.restore(id);
  const ric = pick(ricsOf(list));
  const add = () => app.addItems(id, [unique(), unique()], { index: whole(0, list.items.length) });
  const remove = () => (ric ? app.removeItem(id, ric) : add());
  return pick([
    add,
    add,
    remove,
    remove,
    () => (ric ? app.moveItem(id, ric, whole(0, list.items.length - 1)) : add()),
    () => app.rename(id, unique()),
    () => app.setView(id, pick(VIEW_MODES)),
    () => pick([app.remove, () => app.create(unique())])(id),
    () => ruleEdit(app, random, ruleRic),
    () => ruleEdit(app, random, ruleRic),
    () => app.setSetting('theme', pick(['light', 'dark', 'system'])),
  ])();
}
