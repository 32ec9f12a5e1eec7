import { sql } from 'kysely';
import { primary, required } from '../database/columns.js';

// Without an index of their own, short prefixes read every story that has them.
const TEXT_INDEX = {
  sqlite: [
    `create virtual table storySearch using fts5(words, content=storyWords, content_rowid=recency,
       detail=none, columnsize=0, prefix='3 4 5 6', tokenize="ascii tokenchars '_'")`,
    `create trigger storyWordsAdded after insert on storyWords begin
       insert into storySearch(rowid, words) values (new.recency, new.words); end`,
    `create trigger storyWordsRemoved after delete on storyWords begin
       insert into storySearch(storySearch, rowid, words) values ('delete', old.recency, old.words); end`,
  ],
  postgres: [
    `create index "storySearch" on "storyWords"
       using gin (array_to_tsvector(string_to_array(words, ' ')))`,
  ],
};

export async function up(db, engine) {
  const sequenceType = engine === 'sqlite' ? 'integer' : 'bigint';

  // `seq` numbers arrivals and `revision` changes, from one counter. `position` orders the feed.
  let stories = db.schema.createTable('stories').addColumn('seq', sequenceType, primary);
  for (const name of ['id', 'groupId', 'source', 'sourceType', 'market', 'headline']) {
    stories = stories.addColumn(name, 'text', required);
  }
  for (const name of ['headlineHash', 'rics', 'topics']) {
    stories = stories.addColumn(name, 'text', required);
  }
  for (const name of ['revision', 'position', 'published', 'received']) {
    stories = stories.addColumn(name, 'bigint', required);
  }
  for (const name of ['premium', 'archive', 'updated', 'withdrawn']) {
    stories = stories.addColumn(name, 'integer', required);
  }
  await stories
    .addColumn('modified', 'bigint')
    .addColumn('bodyHash', 'text')
    .addColumn('url', 'text')
    .addColumn('body', 'text')
    .execute();
  for (const columns of [
    ['id'],
    ['revision'],
    ['groupId'],
    ['bodyHash', 'published'],
    ['headlineHash', 'published'],
  ]) {
    await db.schema.createIndex(`stories_${columns[0]}`).on('stories').columns(columns).execute();
  }

  // Every id under which a source has sent a story, with a digest of what it last sent.
  await db.schema
    .createTable('storyKeys')
    .addColumn('key', 'text', primary)
    .addColumn('seq', 'bigint', required)
    .addColumn('digest', 'text', required)
    .execute();

  // A story is listed, in feed order, under every combination of filters that it passes.
  await db.schema
    .createTable('storyTags')
    .addColumn('tag', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('seq', 'bigint', required)
    .addPrimaryKeyConstraint('storyTagsKey', ['tag', 'position', 'seq'])
    .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
    .execute();

  await db.schema
    .createTable('storyWords')
    .addColumn('recency', sequenceType, primary)
    .addColumn('words', 'text', required)
    .execute();
  for (const statement of TEXT_INDEX[engine]) await sql.raw(statement).execute(db);

  await db.schema
    .createTable('newsSources')
    .addColumn('source', 'text', primary)
    .addColumn('url', 'text', required)
    .addColumn('sourceType', 'text', required)
    .addColumn('market', 'text')
    .addColumn('premium', 'integer', required)
    .addColumn('everySeconds', 'integer', required)
    .addColumn('etag', 'text')
    .addColumn('lastModified', 'text')
    .addColumn('status', 'text')
    .addColumn('failures', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('succeededAt', 'bigint')
    .addColumn('dueAt', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
