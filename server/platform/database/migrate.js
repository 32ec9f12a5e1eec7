import { readdir } from 'node:fs/promises';

const FOLDER = new URL('../migrations/', import.meta.url);

/**
 * Applies the missing migrations in one transaction. Kysely's Migrator has neither a lock nor a
 * transaction on SQLite, where a command and a server may open a new store at the same moment.
 */
export async function migrate({ engine, transact }) {
  const names = (await readdir(FOLDER)).filter((name) => /^\d+-[a-z-]+\.js$/.test(name)).sort();

  await transact(async (trx) => {
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const rows = await trx.selectFrom('migrations').select('name').execute();
    const applied = rows.map((row) => row.name);
    if (applied.some((name) => !names.includes(name))) {
      throw new Error('This database was written by a newer release. Upgrade fmd to open it.');
    }
    for (const name of names.filter((name) => !applied.includes(name))) {
      const { up } = await import(new URL(name, FOLDER));
      await up(trx, engine);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
