/** Past symbol changes, which samples that were recorded under an old symbol must follow. */
export async function loadSymbolChanges({ store, instruments }) {
  const byRic = new Map();

  async function reload() {
    const rows = await store.db.selectFrom('symbolChanges').selectAll().orderBy('seq').execute();
    byRic.clear();
    for (const row of rows) byRic.set(row.ric, [...(byRic.get(row.ric) ?? []), row]);
  }

  /** Today's symbol of what was called `ric` at the sequence number `seq`. */
  function follow(ric, seq) {
    const changes = byRic.get(ric);
    if (!changes) return ric;
    // A server may record a few more ticks under the old symbol before it hears of the change.
    const change =
      changes.find((one) => one.seq > seq) ?? (!instruments.get(ric) && changes.at(-1));
    return change ? follow(change.newRic, change.seq) : ric;
  }

  await reload();
  return { reload, follow };
}
