import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { openStore, sqliteFile } from '../platform/database/store.js';

const PAGE = 500;

/** Tables in the order of their creation, which puts each after those it refers to. */
async function tablesOf(db) {
  const { rows } = await sql`
    select name from sqlite_master
    where type = 'table' and name not like 'sqlite%' and name not in ('migrations', 'events')
      and name not in (select name from pragma_table_list where type in ('virtual', 'shadow'))
    order by rowid`.execute(db);
  return rows.map((row) => row.name);
}

async function copyTable(from, to, table) {
  if (await to.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
    throw new Error('The PostgreSQL database holds data already. Move into an empty one.');
  }
  const page = [];
  let count = 0;
  const insert = () => to.insertInto(table).values(page.splice(0)).execute();
  for await (const row of from.selectFrom(table).selectAll().stream()) {
    count += 1;
    if (page.push(row) === PAGE) await insert();
  }
  if (page.length > 0) await insert();
  return count;
}

/** Copies a SQLite store into an empty PostgreSQL database, whole or not at all. Counts the rows. */
export async function moveToPostgres(dataDir, databaseUrl, log) {
  if (!existsSync(sqliteFile(dataDir))) throw new Error(`There is no database in ${dataDir}.`);
  const source = await openStore({ dataDir, log });
  let target;
  try {
    target = await openStore({ databaseUrl, log });
    return await source.write((from) =>
      target.write(async (to) => {
        let count = 0;
        for (const table of await tablesOf(from)) count += await copyTable(from, to, table);
        return count;
      }),
    );
  } finally {
    await Promise.all([source.close(), target?.close()]);
  }
}
